import { router } from 'expo-router';
import { ListContent } from '../../components/layout/ListContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { PersonRow } from '../../components/people/PersonRow';
import { CheckMark } from '../../components/ui/CheckMark';
import type { RowProps } from '../../components/ui/Row';
import { hrefs } from '../../navigation/hrefs';
import { PeopleEmptyState } from './PeopleEmptyState';
import { PeopleHeader } from './PeopleHeader';
import { SelectionBar } from './SelectionBar';
import { usePeopleList } from './usePeopleList';
import { usePeopleSelection } from './usePeopleSelection';

export function PeopleScreen() {
  const list = usePeopleList();
  const selection = usePeopleSelection(list.criteria);

  const getRowProps = (personId: string): Partial<RowProps> => {
    const togglePerson = () => selection.togglePerson(personId);
    if (!selection.isActive)
      return { onPress: () => router.navigate(hrefs.person(personId)), onLongPress: togglePerson };
    const isSelected = selection.personIds.includes(personId);
    return {
      role: 'checkbox',
      'aria-checked': isSelected,
      trailing: <CheckMark checked={isSelected} />,
      onPress: togglePerson,
      // Without it, releasing the long press that started the selection would count as a press.
      onLongPress: togglePerson,
    };
  };

  return (
    <TabScreen footer={selection.isActive && <SelectionBar selection={selection} />}>
      <ListContent
        result={list.people}
        header={<PeopleHeader list={list} selection={selection} />}
        emptyState={<PeopleEmptyState list={list} />}
        renderItem={person => (
          <PersonRow person={person} search={list.criteria.search} {...getRowProps(person.id)} />
        )}
      />
    </TabScreen>
  );
}

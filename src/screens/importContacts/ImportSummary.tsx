import { useTranslation } from 'react-i18next';
import { FooterScreen } from '../../components/layout/FooterScreen';
import { ListContent } from '../../components/layout/ListContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { CheckIcon, InfoIcon } from '../../components/ui/icons';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { ImportOutcome } from '../../domain/contactImport';
import { navigateBack } from '../../navigation/navigateBack';
import { OutcomeRow } from './OutcomeRow';
import { SkipSheet } from './SkipSheet';
import { useImportSummary } from './useImportSummary';

/** Accounts for every chosen contact: first the skipped ones, each with its reason. */
export function ImportSummary({ initialOutcomes }: { initialOutcomes: ImportOutcome[] }) {
  const { t } = useTranslation(['contacts', 'common']);
  const { items, createdCount, skippedCount, openSkip, setOpenSkip, overrideSkip } =
    useImportSummary(initialOutcomes);
  const hasCreated = createdCount > 0;
  return (
    <FooterScreen
      header={<StackHeader title={t('title')} />}
      footer={<Button label={t('common:actions.done')} onPress={navigateBack} />}
    >
      <ListContent
        result={{ items, isError: false, refetch: () => undefined }}
        header={
          <EmptyState
            icon={hasCreated ? CheckIcon : InfoIcon}
            title={t('summary.title', { createdCount, skippedCount })}
            message={
              hasCreated ? t('summary.assigned', { count: createdCount }) : t('summary.noneCreated')
            }
          />
        }
        getItemType={item => ('outcome' in item ? 'outcome' : 'section')}
        renderItem={item =>
          'outcome' in item ? (
            <OutcomeRow outcome={item.outcome} onOpenSkip={setOpenSkip} />
          ) : (
            <SectionHeader title={t(`summary.${item.id}`)} />
          )
        }
        emptyState={<></>}
      />
      {openSkip && (
        <SkipSheet
          skip={openSkip}
          onCreate={() => overrideSkip(openSkip)}
          onClose={() => setOpenSkip(null)}
        />
      )}
    </FooterScreen>
  );
}

import { useState } from 'react';
import {
  matchingPeopleCountQuery,
  peopleQuery,
  type ListedPerson,
  type PeopleCriteria,
  type PeopleFilters,
} from '../../db/queries/peopleSearch';
import { useDeviceRegion } from '../../hooks/useDeviceRegion';
import { useLocalQuery, usePagedQuery, type PagedResult } from '../../hooks/useLocalQuery';
import { useRetainedValue } from '../../hooks/useRetainedValue';

export interface PeopleList {
  people: PagedResult<ListedPerson>;
  /** Undefined until it has been read. */
  matchCount: number | undefined;
  criteria: PeopleCriteria;
  hasFilters: boolean;
  /** Whether the device has no people, and no search or filter is active. */
  isEmpty: boolean;
  setSearch: (search: string) => void;
  /** An undefined `value` removes the filter. */
  setFilter: (name: keyof PeopleFilters, value: string | null | undefined) => void;
  clearFilters: () => void;
}

const NO_CRITERIA: PeopleCriteria = { search: '', region: null };

export function usePeopleList(): PeopleList {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState<PeopleFilters>({});
  const criteria = { ...filters, search, region: useDeviceRegion() };
  const people = usePagedQuery(peopleQuery, criteria);
  const matchCount = useRetainedValue(useLocalQuery(matchingPeopleCountQuery, criteria).data);
  const totalCount = useLocalQuery(matchingPeopleCountQuery, NO_CRITERIA).data;
  const hasFilters = Object.values(filters).some(value => value !== undefined);

  return {
    people,
    matchCount,
    criteria,
    hasFilters,
    isEmpty: totalCount === 0 && !hasFilters && search === '',
    setSearch,
    setFilter(name, value) {
      const changesPipeline = name === 'pipelineId' && value !== filters.pipelineId;
      const stepId = changesPipeline ? undefined : filters.stepId;
      setFilters({ ...filters, stepId, [name]: value });
    },
    clearFilters: () => setFilters({}),
  };
}

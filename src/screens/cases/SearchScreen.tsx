import { ReactNode, useState } from 'react';
import { SearchResultList } from '../../components/search/SearchResultList';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { useSearchCaseQuery } from '../../store/caseApi';
import { ScreenProps } from '../../types/routes';
import { SEARCH_GROUP_NAMES, SearchRequest } from '../../types/search';
import { PAGE_SIZE } from '../../utils/paging';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactNode {
  const { caseId } = route.params;
  const [request, setRequest] = useState<SearchRequest>({ caseId, text: '' });

  return (
    <Screen>
      <ScreenHeader
        title={
          <SearchField
            label="Search this case"
            autoFocus
            value={request.text}
            onChangeText={text => setRequest({ caseId, text })}
          />
        }
      />
      {request.text.trim() === '' ? (
        <EmptyState
          illustration="search"
          title="Find anything"
          message="Search events, evidence, messages, recordings and your log, or type a number such as E-12."
        />
      ) : (
        <SearchOutcome request={request} onChange={setRequest} />
      )}
    </Screen>
  );
}

function SearchOutcome({
  request,
  onChange,
}: {
  request: SearchRequest;
  onChange(request: SearchRequest): void;
}): ReactNode {
  return (
    <QueryView query={useSearchCaseQuery(request)}>
      {results =>
        SEARCH_GROUP_NAMES.every(name => results[name].hits.length === 0) ? (
          <EmptyState
            illustration="search"
            title="No matches"
            message="Check the spelling, or try fewer or shorter words."
          />
        ) : (
          <SearchResultList
            results={results}
            onShowMore={name =>
              onChange({
                ...request,
                limits: { ...request.limits, [name]: results[name].hits.length + PAGE_SIZE },
              })
            }
          />
        )
      }
    </QueryView>
  );
}

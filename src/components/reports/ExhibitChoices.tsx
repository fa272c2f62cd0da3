import { ReactNode, useState } from 'react';
import { EVIDENCE_SCOPES, EvidenceScope, ReportCounts, ReportRequest } from '../../types/report';
import { formatCount, formatInteger } from '../../utils/format';
import { ListRow } from '../ui/ListRow';
import { Overlay } from '../ui/Overlay';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { useMenu } from '../ui/useMenu';
import { EvidenceChooser } from './EvidenceChooser';
import { ReportFieldsProps } from './reportFormSchema';

const SCOPE_OPTIONS = {
  all: { title: 'All evidence', subtitle: 'Everything that falls in these dates' },
  cited: { title: 'Only what events cite', subtitle: 'Items linked to the events in this report' },
  chosen: { title: 'Choose items', subtitle: 'Pick them one by one' },
};

interface ExhibitChoicesProps extends ReportFieldsProps {
  request: ReportRequest;
  counts: ReportCounts;
}

export function ExhibitChoices(props: ExhibitChoicesProps): ReactNode {
  const { values, counts, onChange } = props;
  return (
    <Section title="Attach as exhibits">
      <RowGroup>
        <SwitchRow
          title="Embed images"
          subtitle={formatCount(counts.images, 'photo or screenshot', 'photos and screenshots')}
          isOn={values.embedImages}
          onChange={embedImages => onChange({ embedImages })}
        />
        <SwitchRow
          title="Attach PDFs and text"
          subtitle={formatCount(counts.documents, 'document')}
          isOn={values.attachDocuments}
          onChange={attachDocuments => onChange({ attachDocuments })}
        />
        <EvidenceScopeRow {...props} />
      </RowGroup>
    </Section>
  );
}

function EvidenceScopeRow({ values, request, counts, onChange }: ExhibitChoicesProps): ReactNode {
  const showMenu = useMenu();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const closeChooser = (): void => setIsChooserOpen(false);
  const labels = { all: 'All', cited: 'Cited', chosen: `${formatInteger(counts.evidence)} chosen` };

  function selectScope(evidenceScope: EvidenceScope): void {
    onChange({ evidenceScope });
    setIsChooserOpen(evidenceScope === 'chosen');
  }

  function showScopeMenu(): void {
    showMenu({
      title: 'Choose evidence',
      message: 'Evidence that you leave out is not listed or cited anywhere in the report.',
      items: EVIDENCE_SCOPES.map(scope => ({
        ...SCOPE_OPTIONS[scope],
        isSelected: scope === values.evidenceScope,
        onPress: () => selectScope(scope),
      })),
    });
  }

  return (
    <>
      <ListRow
        title="Choose evidence"
        value={labels[values.evidenceScope]}
        hasChevron
        onPress={showScopeMenu}
      />
      {isChooserOpen && (
        <Overlay onClose={closeChooser}>
          <EvidenceChooser
            request={request}
            onChange={chosenEvidenceIds => onChange({ chosenEvidenceIds })}
            onClose={closeChooser}
          />
        </Overlay>
      )}
    </>
  );
}

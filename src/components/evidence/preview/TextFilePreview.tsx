import { ReactNode } from 'react';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import { useReadTextFileQuery } from '../../../store/evidenceApi';
import { getErrorCode } from '../../../utils/errors';
import { QueryView } from '../../ui/QueryView';
import { Passage, PassageList } from './PassageList';
import { PreviewNotice } from './PreviewNotice';

function TextTooLargeNotice(): ReactNode {
  return (
    <PreviewNotice
      icon="text"
      title="This text is too long to show"
      message={ERROR_MESSAGES.textTooLarge}
    />
  );
}

/** Decodes a text file that has no stored passages, such as an attachment of a chat. */
export function TextFilePreview({ path }: { path: string }): ReactNode {
  const textQuery = useReadTextFileQuery(path);
  if (getErrorCode(textQuery.error) === 'textTooLarge') {
    return <TextTooLargeNotice />;
  }
  return (
    <QueryView query={textQuery}>
      {({ passages, hasUnsupportedEncoding }) => (
        <PassageList
          passageCount={passages.length}
          hasUnsupportedEncoding={hasUnsupportedEncoding}
          renderPassage={index => <Passage text={passages[index]} />}
        />
      )}
    </QueryView>
  );
}

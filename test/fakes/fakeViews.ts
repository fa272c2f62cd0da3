import { createElement } from 'react';
import { NativeViews } from '../../src/types/services/views';

/** Renders a host element whose `testID` is `name`, so that a test can read and call its props. */
function createHostView(name: string) {
  return (props: object) => createElement(name, { ...props, testID: name });
}

export const fakeViews: NativeViews = {
  PdfView: createHostView('PdfView'),
  VideoView: createHostView('VideoView'),
  DateTimePicker: createHostView('DateTimePicker'),
  dateTimePickerPresentation: 'inline',
};

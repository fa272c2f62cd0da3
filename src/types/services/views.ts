import { ComponentType } from 'react';

export interface PdfViewProps {
  /** From `FileStore.getFileUrl`. */
  url: string;
  password?: string;
  onLoad(pageCount: number): void;
  /** `pageNumber` starts at 1. */
  onPageChange(pageNumber: number): void;
  onError(reason: 'passwordRequired' | 'unreadable'): void;
}

export interface VideoViewProps {
  /** From `FileStore.getFileUrl`. */
  url: string;
  onError(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, by `mode`. */
  value: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange(value: string): void;
  /** Called when a `dialog` picker closes without a choice. */
  onDismiss(): void;
}

/** The PDF and video views fill their parent. */
export interface NativeViews {
  PdfView: ComponentType<PdfViewProps>;
  VideoView: ComponentType<VideoViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** A `dialog` picker opens when mounted and reports once. An `inline` one reports every change. */
  dateTimePickerPresentation: 'dialog' | 'inline';
}

import { ReactNode } from 'react';
import { Banner } from '../ui/Banner';

export function LegalReminderBanner(): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="scale-balance"
      message="Recording other people may be against the law where you live. Check before you record."
    />
  );
}

import { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFooter } from '../ui/ScreenFooter';
import { StepHeading } from '../ui/StepHeading';
import { LegalReminderBanner } from './LegalReminderBanner';

interface RecorderNoticeProps extends ComponentProps<typeof StepHeading> {
  /** Buttons. */
  children: ReactNode;
}

/** Replaces the recorder's controls, below the legal reminder. */
export function RecorderNotice({ children, ...headingProps }: RecorderNoticeProps): ReactNode {
  return (
    <>
      <ScreenBody>
        <LegalReminderBanner />
        <View style={styles.notice}>
          <StepHeading {...headingProps} />
        </View>
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center' },
});

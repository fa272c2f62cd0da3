import { ReactNode } from 'react';
import { getErrorCode, getUserMessage } from '../../utils/errors';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconName } from '../ui/Icon';
import { Screen } from '../ui/Screen';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useConfirm } from '../ui/useConfirm';
import { DraftFormState } from './useDraftForm';
import { DISCARD_CONFIRMATION } from './useExitGuard';

interface FormScreenProps {
  state: DraftFormState;
  title: string;
  submitLabel: string;
  submitIcon?: IconName;
  headerActions?: ReactNode;
  children: ReactNode;
}

function getSaveErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'unexpected'
    ? 'This could not be saved. What you entered is still here, so you can try again.'
    : getUserMessage(error);
}

export function FormScreen({
  state,
  title,
  submitLabel,
  submitIcon,
  headerActions,
  children,
}: FormScreenProps): ReactNode {
  const confirmAction = useConfirm();

  async function discardDraft(): Promise<void> {
    if (await confirmAction(DISCARD_CONFIRMATION)) {
      state.resetForm();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={title} exitKind="close">
        {headerActions}
      </ScreenHeader>
      {state.draftStatus !== 'loading' && (
        <>
          <ScreenBody>
            {state.draftStatus === 'restored' && state.isDirty && (
              <Banner
                icon="history"
                message="Your unsaved draft is back."
                action={{ label: 'Start over', onPress: discardDraft }}
              />
            )}
            {children}
          </ScreenBody>
          <ScreenFooter>
            {state.saveError !== null && (
              <Banner tone="danger" message={getSaveErrorMessage(state.saveError)} />
            )}
            <Button
              label={submitLabel}
              icon={submitIcon}
              isBusy={state.isSaving}
              onPress={state.submitForm}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}

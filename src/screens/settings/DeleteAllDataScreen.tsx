import { ReactNode, useState } from 'react';
import { useIdentityCheck } from '../../components/lock/useIdentityCheck';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { ScreenFooter } from '../../components/ui/ScreenFooter';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextField } from '../../components/ui/TextField';
import { useRestartApp } from '../../context/RestartContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useOutcomeToast } from '../../hooks/useOutcomeToast';
import { wipeApp } from '../../store/lockThunks';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllDataScreen(): ReactNode {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const checkIdentity = useIdentityCheck();
  const showOutcome = useOutcomeToast();
  const restartApp = useRestartApp();
  const [typedText, setTypedText] = useState('');

  async function deleteEverything(): Promise<void> {
    if ((await checkIdentity()) && (await showOutcome(dispatch(wipeApp())))) {
      restartApp();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Delete all data" exitKind="close" />
      <ScreenBody>
        <IconTile icon="trash-can-outline" tint={colors.danger} />
        <AppText role="heading" variant="title">
          This cannot be undone
        </AppText>
        <AppText color="textSecondary">
          Every case is erased from this phone, with its events, evidence, recordings, log and
          reports. So are your PIN and settings.
        </AppText>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Banner message="Originals in your gallery, backup files and anything you have shared are not touched." />
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Delete everything"
          variant="danger"
          isDisabled={typedText.trim() !== CONFIRMATION_WORD}
          onPress={deleteEverything}
        />
      </ScreenFooter>
    </Screen>
  );
}

import { ReactNode } from 'react';
import { BiometricSwitch } from '../../components/lock/BiometricSwitch';
import { FirstRunLayout } from '../../components/lock/FirstRunLayout';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { useAppDispatch } from '../../hooks/useAppStore';
import { setBiometricOfferOpen } from '../../store/lockSlice';
import { useSetBiometricEnabledMutation } from '../../store/settingsApi';
import { getUserMessage } from '../../utils/errors';

export function BiometricOfferScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [setBiometricEnabled, { error }] = useSetBiometricEnabledMutation();
  return (
    <FirstRunLayout
      title="Your PIN is set"
      message="You can also unlock without typing it. Leave this off if someone else has ever added their face or finger to this phone."
      error={error && getUserMessage(error)}
      action={<Button label="Done" onPress={() => dispatch(setBiometricOfferOpen(false))} />}
    >
      <RowGroup>
        <BiometricSwitch onChange={setBiometricEnabled} />
      </RowGroup>
    </FirstRunLayout>
  );
}

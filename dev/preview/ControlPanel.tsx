import { ChangeEvent, ReactElement, useEffect, useState } from 'react';
import {
  biometricsSettingSchema,
  DeviceSettings,
  getDeviceSettings,
} from '../browser/deviceSettings';
import { SAMPLE_PIN } from '../sample/samplePin';
import { PreviewApi } from './previewApi';
import { requestReset } from './resetStorage';

const SWITCHES = [
  { name: 'arePermissionsDenied', label: 'Deny permissions' },
  { name: 'isStorageFull', label: 'Storage is full' },
  { name: 'isTextLarge', label: 'Text at 200%' },
] as const;

interface Props {
  /** Returns undefined until the app's page has loaded. */
  getPreview(): PreviewApi | undefined;
}

export function ControlPanel({ getPreview }: Props): ReactElement {
  return (
    <aside>
      <h1>Daybinder preview</h1>
      <p>The phone app, with its data kept unencrypted in this browser.</p>
      <h2>Data</h2>
      <p>
        <a href="/?sample">Load the sample case</a>. Its PIN is <strong>{SAMPLE_PIN}</strong>,
        unless you have set your own.
      </p>
      <details>
        <summary>Reset to a fresh install</summary>
        <button onClick={requestReset}>Erase everything in this preview</button>
      </details>
      <h2>Phone settings</h2>
      <DeviceSettingsControls getPreview={getPreview} />
      <h2>Phone actions</h2>
      <DeviceActionControls getPreview={getPreview} />
    </aside>
  );
}

function DeviceSettingsControls({ getPreview }: Props): ReactElement {
  const [settings, setSettings] = useState(getDeviceSettings);

  useEffect(() => {
    const refreshSettings = (): void => setSettings(getDeviceSettings());
    window.addEventListener('storage', refreshSettings);
    return () => window.removeEventListener('storage', refreshSettings);
  }, []);

  function changeSettings(changes: Partial<DeviceSettings>): void {
    getPreview()?.setDeviceSettings(changes);
    setSettings(getDeviceSettings());
  }

  return (
    <>
      <label>
        Biometrics
        <select
          value={settings.biometrics}
          onChange={({ target }) =>
            changeSettings({ biometrics: biometricsSettingSchema.parse(target.value) })
          }
        >
          <option value="none">Not set up</option>
          <option value="enrolled">Scan succeeds</option>
          <option value="failing">Scan fails</option>
          <option value="lockedOut">Locked out</option>
        </select>
      </label>
      {SWITCHES.map(({ name, label }) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={settings[name]}
            onChange={({ target }) => changeSettings({ [name]: target.checked })}
          />
        </label>
      ))}
    </>
  );
}

function DeviceActionControls({ getPreview }: Props): ReactElement {
  const [isInBackground, setIsInBackground] = useState(false);

  function toggleBackground(): void {
    getPreview()?.setLifecycleState(isInBackground ? 'active' : 'background');
    setIsInBackground(!isInBackground);
  }

  function sendFiles({ target }: ChangeEvent<HTMLInputElement>): void {
    getPreview()?.sendIncomingFiles([...(target.files ?? [])]);
    target.value = '';
  }

  return (
    <>
      <button onClick={toggleBackground}>
        {isInBackground ? 'Return to the app' : 'Send the app to the background'}
      </button>
      <button onClick={() => getPreview()?.enrollNewBiometric()}>Enroll another face</button>
      <label className="file-button">
        Open a file in Daybinder
        <input type="file" multiple onChange={sendFiles} />
      </label>
    </>
  );
}

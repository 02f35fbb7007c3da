import { useState } from 'react';
import { openSettings } from '@/services/camera/permission';
import { ActionButton } from '../common/ActionButton';
import { Callout } from '../common/Callout';
import { ScanBlocked } from './ScanBlocked';

const NO_SETTINGS =
  'Settings cannot be opened from here. Allow the camera yourself (in a browser, beside the address bar), then tap Try again.';

export function CameraDenied(props: { onRetry: () => void; onAddManually: () => void }) {
  const [canOpenSettings, setCanOpenSettings] = useState(true);
  return (
    <ScanBlocked
      {...props}
      message="Scanning needs the camera"
      detail="The camera reads charms from your TV or monitor. Pictures are read on this device and are never kept or sent. Allow the camera in Settings, or add charms by hand."
    >
      {canOpenSettings ? (
        <ActionButton
          icon="settings-outline"
          label="Open Settings"
          onPress={() => openSettings().then(setCanOpenSettings)}
        />
      ) : (
        <Callout message={NO_SETTINGS} />
      )}
    </ScanBlocked>
  );
}

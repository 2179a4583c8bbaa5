import type { ReactElement } from 'react';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';
import { SwitchIndicator } from './SwitchIndicator';
import { playHaptic } from '../../../styles/haptics';

interface SwitchRowProps extends Pick<SettingsRowProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  function handlePress(): void {
    playHaptic('selection');
    onChange(!isOn);
  }

  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      control={<SwitchIndicator isOn={isOn} />}
      onPress={handlePress}
    />
  );
}

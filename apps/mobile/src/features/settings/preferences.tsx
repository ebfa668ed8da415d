import CircleAlert from 'lucide-react-native/icons/circle-alert';
import User from 'lucide-react-native/icons/user';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { ActionRow } from '../../components/action-row';
import { Notice } from '../../components/notice';
import { RowGroup } from '../../components/row-group';
import { SectionLabel } from '../../components/section-label';
import { useRootNavigation } from '../../navigation/routes';
import { useSettings, useUpdateSettings } from '../../session/use-settings';
import { LIGHT_PALETTE } from '../../theme/palettes';
import { usePalette } from '../../theme/use-palette';
import { ThemePicker } from './theme-picker';

/** The board theme, the display name and haptics. */
export function Preferences(): ReactElement {
  const palette = usePalette();
  const navigation = useRootNavigation();
  const { themeId, haptics, displayName, displayNameError } = useSettings();
  const settingsUpdate = useUpdateSettings();
  const openDisplayName = (): void => navigation.navigate('DisplayName');

  return (
    <>
      <SectionLabel>Board theme</SectionLabel>
      <ThemePicker
        selectedThemeId={themeId}
        onSelect={(nextThemeId) => settingsUpdate.mutate({ themeId: nextThemeId })}
      />
      {settingsUpdate.isError && (
        <Notice
          icon={CircleAlert}
          title="Couldn’t save that setting"
          message="Free some storage on this phone, then try again."
          isError
        />
      )}
      <RowGroup>
        <ActionRow icon={User} label="Display name" value={displayName} onPress={openDisplayName} />
        <ActionRow
          icon={Vibrate}
          label="Haptics"
          accessory={
            // Unlike `View`, `Switch` does not translate `aria-label` for the native view.
            <Switch
              accessible
              accessibilityLabel="Haptics"
              value={haptics}
              onValueChange={(isEnabled) => settingsUpdate.mutate({ haptics: isEnabled })}
              trackColor={{ false: palette.mutedText, true: palette.success }}
              thumbColor={LIGHT_PALETTE.surface}
            />
          }
        />
      </RowGroup>
      {displayNameError !== null && (
        <Notice
          icon={CircleAlert}
          title="The server refused your name"
          message={displayNameError}
          isError
          action={{ label: 'Change', onPress: openDisplayName }}
        />
      )}
    </>
  );
}

import { normalizeDisplayName } from '@benchmark/contracts';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/button';
import { DisplayNameField } from '../../components/display-name-field';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import type { ScreenProps } from '../../navigation/routes';
import type { Confirmation } from '../../services/services';
import { useServices } from '../../services/services-context';
import { useSettings, useUpdateDisplayName } from '../../session/use-settings';
import { resolveDisplayName, useDefaultDisplayName } from '../onboarding/display-name';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard this name?',
  message: 'It hasn’t been saved.',
  confirmLabel: 'Discard',
};

const SAVE_FAILURE_MESSAGE = 'Couldn’t save the name on this phone. Try again.';

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>): ReactElement {
  const { dialogs } = useServices();
  const { displayName, displayNameError: serverErrorMessage } = useSettings();
  const defaultName = useDefaultDisplayName();
  const { mutate: updateDisplayName, isPending, isSuccess: isSaved } = useUpdateDisplayName();
  const [input, setInput] = useState(displayName);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  const isEdited = normalizeDisplayName(input) !== displayName;

  usePreventRemove(isEdited && !isSaved, ({ data }) => {
    void dialogs.confirm(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  // An effect, so that `usePreventRemove` has seen `isSaved` before the screen is removed.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    setSaveErrorMessage(null);
  }

  function saveDisplayName(): void {
    const validation = resolveDisplayName(input, defaultName);
    if (validation.isValid) {
      updateDisplayName(validation.displayName, { onError: () => setSaveErrorMessage(SAVE_FAILURE_MESSAGE) });
    } else {
      setSaveErrorMessage(validation.message);
    }
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Display name" />}
      footer={<Button label="Save" isBusy={isPending} onPress={saveDisplayName} />}
    >
      <DisplayNameField
        value={input}
        onChangeText={changeInput}
        onSubmit={saveDisplayName}
        errorMessage={saveErrorMessage ?? (isEdited ? null : serverErrorMessage)}
        placeholder={defaultName}
        autoFocus
      />
      <Text variant="callout" isMuted>
        Anyone can see this name in the rankings and on challenges that you send. Leave it blank to be {defaultName}.
      </Text>
    </ScrollScreen>
  );
}

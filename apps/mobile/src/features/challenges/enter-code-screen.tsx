import { CHALLENGE_ID_LENGTH, parseChallengeCode } from '@benchmark/contracts';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/button';
import { ScrollScreen } from '../../components/screen';
import { ScreenHeader } from '../../components/screen-header';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import { SPACING } from '../../theme/tokens';

const INVALID_CODE_MESSAGE = `A code has ${CHALLENGE_ID_LENGTH} letters and digits, and never 0, 1, I, L or O. Check it, or paste the link.`;
const EMPTY_CLIPBOARD_MESSAGE = 'Nothing to paste. Copy your friend’s link first.';

export function EnterCodeScreen({ navigation }: ScreenProps<'EnterCode'>): ReactElement {
  const { clipboard, errorReporter } = useServices();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
  }

  /** This screen stays beneath the intro, so that Back returns to a mistyped code. */
  function openChallenge(codeOrLink: string): void {
    const challengeId = parseChallengeCode(codeOrLink);
    if (challengeId === null) {
      setErrorMessage(INVALID_CODE_MESSAGE);
    } else {
      Keyboard.dismiss();
      navigation.navigate('ChallengeIntro', { challengeId });
    }
  }

  function openPastedText(pastedText: string): void {
    if (pastedText.trim() === '') {
      setErrorMessage(EMPTY_CLIPBOARD_MESSAGE);
    } else {
      changeText(parseChallengeCode(pastedText) ?? pastedText);
      openChallenge(pastedText);
    }
  }

  function pasteText(): void {
    clipboard.readText().then(openPastedText, (error: unknown) => {
      errorReporter.reportError(error);
      setErrorMessage('Couldn’t paste. Type the code instead.');
    });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Enter a code" />}
      footer={<Button label="Open challenge" onPress={() => openChallenge(text)} />}
    >
      <TextField
        label="Code or link"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => openChallenge(text)}
        errorMessage={errorMessage}
        placeholder="ABCD 2345"
        autoFocus
        autoCapitalize="characters"
        spellCheck={false}
        returnKeyType="go"
        submitBehavior="submit"
      />
      <Button label="Paste" icon={ClipboardPaste} variant="secondary" isCompact onPress={pasteText} />
      <Text variant="callout" isMuted style={styles.hint}>
        The code is the last {CHALLENGE_ID_LENGTH} characters of your friend’s link. You can also paste the link, or
        their whole message.
      </Text>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.tiny },
});

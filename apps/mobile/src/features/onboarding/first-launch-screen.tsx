import { DISCLAIMER } from '@benchmark/contracts';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { DisplayNameField } from '../../components/display-name-field';
import { Reveal } from '../../components/reveal';
import { ScrollScreen } from '../../components/screen';
import { TestIcon } from '../../components/test-icon';
import { Text } from '../../components/text';
import { useCompleteOnboarding } from '../../session/use-app-phase';
import { TEST_DISPLAY_ORDER } from '../../text/test-descriptions';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';
import { useScreenMetrics } from '../../theme/use-screen-metrics';
import { resolveDisplayName, useDefaultDisplayName } from './display-name';

const TILE_SIZE = 68;
const TILE_STAGGER_MS = 50;

const STATEMENTS = [
  { icon: Ruler, text: DISCLAIMER },
  { icon: ShieldCheck, text: 'No account, no ads, no analytics. Delete everything in one step.' },
  { icon: Trophy, text: 'Your name and best scores appear in the public rankings.' },
];

function TestTiles(): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useScreenMetrics();
  return (
    <View style={isNarrow ? styles.tileRow : styles.tileGrid}>
      {TEST_DISPLAY_ORDER.map((test, index) => (
        <Reveal
          key={test}
          delayMs={index * TILE_STAGGER_MS}
          style={[styles.tile, isNarrow ? styles.smallTile : styles.largeTile, { backgroundColor: palette.surface }]}
        >
          <TestIcon test={test} size={isNarrow ? 24 : 38} />
        </Reveal>
      ))}
    </View>
  );
}

export function FirstLaunchScreen(): ReactElement {
  const palette = usePalette();
  const { isNarrow } = useScreenMetrics();
  const defaultName = useDefaultDisplayName();
  const onboarding = useCompleteOnboarding();
  const [nameInput, setNameInput] = useState('');
  const [nameError, setNameError] = useState<string | null>(null);

  function changeName(value: string): void {
    setNameInput(value);
    setNameError(null);
  }

  function submitName(): void {
    const validation = resolveDisplayName(nameInput, defaultName);
    if (validation.isValid) {
      onboarding.mutate(validation.displayName);
    } else {
      setNameError(validation.message);
    }
  }

  const saveError = onboarding.isError ? 'Couldn’t save on this phone. Free up some storage and try again.' : null;
  return (
    <ScrollScreen
      footer={
        <>
          <DisplayNameField
            value={nameInput}
            placeholder={defaultName}
            errorMessage={nameError ?? saveError}
            onChangeText={changeName}
            onSubmit={submitName}
          />
          <Button label="Start" onPress={submitName} isBusy={onboarding.isPending} />
        </>
      }
    >
      <View style={[styles.content, isNarrow && styles.narrowContent]}>
        <TestTiles />
        <View style={styles.headline}>
          <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
            {'Six tests.\nOne number each.'}
          </Text>
          <Text variant={isNarrow ? 'callout' : 'body'} isMuted>
            See where yours lands among everyone who has taken the same test.
          </Text>
        </View>
        <View style={styles.statements}>
          {STATEMENTS.map(({ icon: Icon, text }) => (
            <View key={text} style={styles.statement}>
              <Icon color={palette.mutedText} size={SIZE.icon} />
              <Text variant={isNarrow ? 'caption' : 'callout'} style={styles.statementText}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.large, paddingTop: SPACING.small },
  narrowContent: { gap: SPACING.medium },
  tileGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap, width: 3 * TILE_SIZE + 2 * SPACING.gap + 1 },
  tileRow: { flexDirection: 'row', gap: 6 },
  tile: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  largeTile: { width: TILE_SIZE, borderRadius: RADIUS.card },
  smallTile: { flex: 1, borderRadius: RADIUS.small },
  headline: { gap: SPACING.small },
  statements: { gap: SPACING.medium },
  statement: { flexDirection: 'row', gap: SPACING.medium },
  statementText: { flex: 1 },
});

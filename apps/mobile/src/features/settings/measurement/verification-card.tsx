import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardCaption } from '../../../components/card';
import { Divider } from '../../../components/row-group';
import { Text } from '../../../components/text';
import { SIZE, SPACING } from '../../../theme/tokens';
import { usePalette } from '../../../theme/use-palette';

function Claim({ isProven, children }: { isProven: boolean; children: string }): ReactElement {
  const palette = usePalette();
  const Icon = isProven ? Check : X;
  return (
    <View style={styles.claim}>
      <Icon color={isProven ? palette.success : palette.danger} size={SIZE.icon} />
      <Text variant="callout" style={styles.claimText}>
        {children}
      </Text>
    </View>
  );
}

export function VerificationCard(): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        The server replays every tap
      </Text>
      <CardCaption title="Verified proves" />
      <Claim isProven>The taps and their times are legal for that board.</Claim>
      <Claim isProven>The code that your phone ran gives the same score.</Claim>
      <Divider />
      <CardCaption title="It does not prove" />
      <Claim isProven={false}>That a person played, or played without help.</Claim>
      <Claim isProven={false}>That two phones respond equally fast.</Claim>
    </Card>
  );
}

const styles = StyleSheet.create({
  claim: { flexDirection: 'row', gap: SPACING.gap },
  claimText: { flex: 1 },
});

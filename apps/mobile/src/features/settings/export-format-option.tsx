import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Option } from '../../components/option';
import { Text } from '../../components/text';
import type { ExportFormat } from '../../export/export-file';
import { RADIUS, SPACING } from '../../theme/tokens';
import { usePalette } from '../../theme/use-palette';

const ICON_SIZE = 24;

const FORMAT_APPEARANCES = {
  csv: { icon: FileSpreadsheet, name: 'CSV', description: 'A row for each trial, for spreadsheets.' },
  json: { icon: FileBraces, name: 'JSON', description: 'Every tap and stimulus, with its time.' },
};

interface ExportFormatOptionProps {
  format: ExportFormat;
  isSelected: boolean;
  onSelect: () => void;
}

export function ExportFormatOption({ format, isSelected, onSelect }: ExportFormatOptionProps): ReactElement {
  const palette = usePalette();
  const { icon: FormatIcon, name, description } = FORMAT_APPEARANCES[format];
  const SelectionIcon = isSelected ? CircleCheck : Circle;
  return (
    <Option
      role="radio"
      label={`${name}. ${description}`}
      isSelected={isSelected}
      onSelect={onSelect}
      style={[
        styles.option,
        { backgroundColor: palette.surface, borderColor: isSelected ? palette.text : palette.surface },
      ]}
    >
      <FormatIcon color={palette.mutedText} size={ICON_SIZE} />
      <View style={styles.texts}>
        <Text weight="semibold">{name}</Text>
        <Text variant="caption" isMuted>
          {description}
        </Text>
      </View>
      <SelectionIcon color={isSelected ? palette.text : palette.mutedText} size={ICON_SIZE} />
    </Option>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    padding: SPACING.margin,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
  },
  texts: { flex: 1 },
});

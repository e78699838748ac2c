import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/hooks/useTheme';
import { pickDocument, type PickedDocument } from '@/lib/device/pickDocument';

// Phones label a CSV in many ways, and grey out any type that is not listed.
const spreadsheetTypes = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

interface FileZoneProps {
  fileName?: string;
  onPick: (file: PickedDocument) => void;
}

export function FileZone({ fileName, onPick }: FileZoneProps) {
  const styles = useStyles();
  const pick = () =>
    pickDocument(spreadsheetTypes).then(
      (file) => file && onPick(file),
      () => showToast({ message: 'That file could not be opened. Choose it again.', tone: 'red' }),
    );

  if (fileName !== undefined) {
    return (
      <Row
        icon="document-text-outline"
        tone="green"
        title={fileName}
        hint="Choose another file"
        onPress={pick}
      />
    );
  }
  return (
    <Touchable onPress={pick} style={styles.zone}>
      <IconDisc icon="cloud-upload-outline" tone="accent" size={52} />
      <Text variant="strong" align="center">
        Choose a file
      </Text>
      <Text variant="hint" color="muted" align="center">
        Excel (.xlsx), CSV or TSV, up to 20&nbsp;MB
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  zone: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.gutter,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radius.button,
    backgroundColor: colors.field,
  },
}));

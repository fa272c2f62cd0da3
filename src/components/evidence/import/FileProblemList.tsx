import { ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ERROR_MESSAGES } from '../../../constants/errorMessages';
import { createThemedStyles } from '../../../context/ThemeContext';
import { radii, spacing } from '../../../theme/metrics';
import { FileProblem } from '../../../types/evidenceImport';
import { formatInteger } from '../../../utils/format';
import { AppText } from '../../ui/AppText';
import { InlineButton } from '../../ui/InlineButton';
import { Row } from '../../ui/Row';

const COLLAPSED_FILE_COUNT = 3;

/** File names, grouped under the reason that they share. */
export function FileProblemList({ problems }: { problems: FileProblem[] }): ReactNode {
  const errorCodes = [...new Set(problems.map(problem => problem.errorCode))];
  return errorCodes.map(errorCode => (
    <ProblemGroup
      key={errorCode}
      reason={ERROR_MESSAGES[errorCode]}
      fileNames={problems
        .filter(problem => problem.errorCode === errorCode)
        .map(({ file }) => file.fileName ?? 'Unnamed file')}
    />
  ));
}

function ProblemGroup({ reason, fileNames }: { reason: string; fileNames: string[] }): ReactNode {
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_FILE_COUNT);
  return (
    <View style={styles.group}>
      <AppText variant="smallMedium">{reason}</AppText>
      <AppText variant="small" color="textSecondary">
        {fileNames.slice(0, visibleCount).join('\n')}
      </AppText>
      {fileNames.length > visibleCount && (
        <Row>
          <InlineButton
            label={`Show all ${formatInteger(fileNames.length)}`}
            onPress={() => setVisibleCount(fileNames.length)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));

import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Medallion } from '../../components/art/Medallion.js';
import { Card } from '../../components/Card.js';
import { parseQuestionKey } from '../../engine/quiz/questionKey.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/spacing.js';
import { describePrompt } from './questionText.js';
import { VerseLines } from './VerseLines.js';

const MEDALLION_SIZE = 128;

export function PromptCard({ questionKey, language }) {
  const { kind, chapter } = parseQuestionKey(questionKey);
  const { padas, meaning } = describePrompt(questionKey, language);

  if (kind === 'chapterName') {
    return (
      <Card aria-hidden style={[styles.card, styles.emblem]}>
        <Medallion size={MEDALLION_SIZE}>
          <AppText variant="screenTitle" color="primary" maxFontSizeMultiplier={1.3}>
            {chapter}
          </AppText>
        </Medallion>
      </Card>
    );
  }

  return (
    <Card accessible testID="quiz-prompt" style={styles.card}>
      <VerseLines
        padas={padas}
        language={language}
        align="center"
        color="primaryDark"
        transliterationColor="textMuted"
      />
      {meaning && (
        <>
          <View style={styles.rule} />
          <AppText align="center">{meaning}</AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    backgroundColor: colors.readerBackground,
  },
  emblem: { alignItems: 'center', paddingVertical: spacing.sm },
  rule: { width: 2 * spacing.xxl, height: 1, alignSelf: 'center', backgroundColor: colors.accent },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { StorageProblemNotice } from '../../components/dock/StorageProblemNotice.js';
import { Notice } from '../../components/Notice.js';
import { Footer, ScrollContent } from '../../components/Screen.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useAnnouncement } from '../../context/useAnnouncement.js';
import { useIsNarrow } from '../../context/useIsNarrow.js';
import { getCurrentAnswer, getCurrentQuestion, isComplete } from '../../engine/quiz/session.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';
import { Feedback } from './Feedback.js';
import { FiftyFiftyButton } from './FiftyFiftyButton.js';
import { OptionButton } from './OptionButton.js';
import { PromptCard } from './PromptCard.js';
import { getQuestionTitle } from './questionText.js';
import { useScrollToAnswer } from './useScrollToAnswer.js';

function getOptionState(session, optionIndex) {
  const answer = getCurrentAnswer(session);
  if (session.removedIndexes.includes(optionIndex)) return 'removed';
  if (!answer) return 'open';
  if (optionIndex === getCurrentQuestion(session).correctIndex) return 'correct';
  return optionIndex === answer.chosenIndex ? 'wrong' : 'unchosen';
}

function getButtonKey(session) {
  if (isComplete(session)) return 'seeResults';
  return getCurrentAnswer(session) ? 'next' : 'choose';
}

/** One question, mounted anew for each. It keeps the language that it was first shown in. */
export function QuestionPage({ session, onAnswer, onFiftyFifty, onContinue }) {
  const { t: translateCurrent } = useTranslation();
  const currentLanguage = useLanguage();
  const [language] = useState(currentLanguage);
  const { t } = useTranslation(undefined, { lng: language });
  const isNarrow = useIsNarrow();
  const { key, options, correctIndex } = getCurrentQuestion(session);
  const answer = getCurrentAnswer(session);
  const { scrollProps, recordListLayout, recordOptionLayout } = useScrollToAnswer(answer, correctIndex);
  const title = getQuestionTitle(key, t);
  const isLastQuestion = session.index === session.questions.length - 1;
  useAnnouncement(title);

  return (
    <>
      <ScrollContent contentStyle={styles.content} {...scrollProps}>
        <View style={styles.titleRow}>
          <AppText variant={isNarrow ? 'rowTitle' : 'heading'} role="heading" style={styles.title}>
            {title}
          </AppText>
          <FiftyFiftyButton session={session} language={language} onPress={onFiftyFifty} />
        </View>
        <PromptCard questionKey={key} language={language} />
        <View
          role="group"
          aria-label={t('quiz.question.options')}
          style={styles.options}
          onLayout={recordListLayout}
        >
          {options.map((option, index) => (
            <OptionButton
              key={option}
              questionKey={key}
              option={option}
              state={getOptionState(session, index)}
              language={language}
              onPress={() => onAnswer(index)}
              onLayout={(event) => recordOptionLayout(index, event)}
            />
          ))}
        </View>
      </ScrollContent>
      <Footer style={[styles.footer, answer && styles.answeredFooter]}>
        <StorageProblemNotice />
        {language !== currentLanguage && !isLastQuestion && (
          <Notice icon="translate" message={translateCurrent('quiz.question.languagePending')} />
        )}
        {answer && <Feedback mode={session.mode} questionKey={key} answer={answer} language={language} />}
        {/* Always present, so that a double tap on it cannot land on an option of the next question. */}
        <Button label={t(`quiz.question.${getButtonKey(session)}`)} disabled={!answer} onPress={onContinue} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  options: { gap: spacing.sm },
  footer: { borderTopWidth: 1, borderColor: colors.separator },
  answeredFooter: {
    borderColor: colors.border,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
});

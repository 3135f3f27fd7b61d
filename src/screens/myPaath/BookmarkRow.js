import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Quote } from '../../components/Quote.js';
import { SanskritText } from '../../components/SanskritText.js';
import { Touchable } from '../../components/Touchable.js';
import { VerseTag } from '../../components/VerseTag.js';
import { useToday } from '../../context/appModel.js';
import { useLanguage } from '../../context/LanguageScope.js';
import { useBookmarkActions } from '../../context/useBookmarkActions.js';
import { getMeaning, getVerse } from '../../data/verses.js';
import { getLocalDate } from '../../engine/localDate.js';
import { formatRelativeDate } from '../../i18n/formatters.js';
import { colors } from '../../theme/colors.js';
import { radii } from '../../theme/radii.js';
import { spacing } from '../../theme/spacing.js';

function SwipeAction({ icon, label, background, onPress }) {
  return (
    <Touchable
      tabIndex={-1}
      onPress={onPress}
      style={[styles.swipeAction, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color="surface" />
      <AppText variant="caption" color="surface" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

export const BookmarkRow = memo(function BookmarkRow({ bookmark }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useToday();
  const { verseId, note, createdAt } = bookmark;
  const { editNote, removeBookmark } = useBookmarkActions(verseId);
  const verse = getVerse(verseId);

  // The same two actions are buttons on the card, so screen readers skip these.
  function renderSwipeActions(progress, translation, swipeable) {
    function closeAndEditNote() {
      swipeable.close();
      editNote();
    }

    return (
      <View style={styles.swipeActions} aria-hidden>
        <SwipeAction
          icon="pencil-outline"
          label={t('myPaath.edit')}
          background="accentText"
          onPress={closeAndEditNote}
        />
        <SwipeAction
          icon="trash-can-outline"
          label={t('myPaath.remove')}
          background="error"
          onPress={removeBookmark}
        />
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      renderRightActions={renderSwipeActions}
      overshootRight={false}
      containerStyle={styles.swipeable}
    >
      <Card>
        <Touchable onPress={() => navigation.navigate('Reader', { verseId })} style={styles.content}>
          <View style={styles.header}>
            <VerseTag verseId={verseId} />
            <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.date}>
              {formatRelativeDate(t, getLocalDate(createdAt), today, language)}
            </AppText>
          </View>
          <View>
            <SanskritText horizontalInset={4 * spacing.lg}>{verse.lines[0]}</SanskritText>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {getMeaning(verse, language)}
            </AppText>
          </View>
          {note.trim() !== '' && <Quote>{note}</Quote>}
        </Touchable>
        <View style={styles.buttons}>
          <IconButton
            icon="pencil-outline"
            size={20}
            color="textMuted"
            label={t('myPaath.editVerse', { verseId })}
            onPress={editNote}
          />
          <IconButton
            icon="trash-can-outline"
            size={20}
            color="textMuted"
            label={t('myPaath.removeVerse', { verseId })}
            onPress={removeBookmark}
          />
        </View>
      </Card>
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  content: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginRight: 80 },
  date: { flexShrink: 1 },
  buttons: { position: 'absolute', top: 6, right: spacing.xs, flexDirection: 'row' },
  swipeActions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: 1,
    paddingRight: 1,
  },
  swipeAction: {
    width: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.lg,
  },
});

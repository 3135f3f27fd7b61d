import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, TextInput, View } from 'react-native';
import { useDiscardGuard } from '../context/useDiscardGuard.js';
import { countCharacters } from '../engine/userText.js';
import { colors } from '../theme/colors.js';
import { radii } from '../theme/radii.js';
import { spacing } from '../theme/spacing.js';
import { getTextStyle, hasDevanagari } from '../theme/textStyle.js';
import { AppText } from './AppText.js';
import { BackHeader } from './BackHeader.js';
import { Button } from './Button.js';
import { ConfirmDialog } from './ConfirmDialog.js';
import { Screen, ScrollContent } from './Screen.js';

/**
 * A whole screen that edits one text. The field, its counter and Save are at the top, clear of the keyboard.
 * Text over `maxLength` is kept and cannot be saved, and leaving with unsaved changes asks first.
 */
export function TextEditor({
  title,
  label,
  placeholder,
  initialText,
  maxLength,
  isMultiline,
  isRequired,
  onSave,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState(initialText);
  const [isSaved, setIsSaved] = useState(false);
  const discardGuard = useDiscardGuard(!isSaved && text !== initialText);
  const length = countCharacters(text);
  const isTooLong = length > maxLength;
  const canSave = !isTooLong && !(isRequired && text.trim() === '');

  // Leaves in an effect, after the render that releases the discard guard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function saveText() {
    if (!canSave) return;
    onSave(text);
    setIsSaved(true);
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <BackHeader title={title}>
          <Button label={t('common.save')} disabled={!canSave} onPress={saveText} style={styles.saveButton} />
        </BackHeader>
        <ScrollContent contentStyle={styles.content}>
          <View style={styles.labelRow}>
            <AppText variant="label" color="accentText" style={styles.fill}>
              {label}
            </AppText>
            <AppText variant="caption" color={isTooLong ? 'error' : 'textMuted'}>
              {t('common.characterCount', { length, maxLength })}
            </AppText>
          </View>
          {isTooLong && (
            <AppText variant="caption" color="error" role="alert">
              {t('common.tooLong', { count: length - maxLength })}
            </AppText>
          )}
          <TextInput
            autoFocus
            aria-label={label}
            value={text}
            onChangeText={setText}
            multiline={isMultiline}
            onSubmitEditing={isMultiline ? undefined : saveText}
            placeholder={placeholder}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            style={[
              styles.input,
              getTextStyle({
                variant: 'rowTitle',
                face: 'regular',
                isDevanagari: hasDevanagari(text || placeholder),
              }),
              isMultiline && styles.multilineInput,
              isTooLong && styles.invalidInput,
            ]}
          />
          {children}
        </ScrollContent>
      </KeyboardAvoidingView>
      {discardGuard.isConfirming && (
        <ConfirmDialog
          icon="pencil-off-outline"
          title={t('editor.discardTitle')}
          message={t('editor.discardMessage')}
          confirmLabel={t('editor.discard')}
          cancelLabel={t('editor.keepEditing')}
          onConfirm={discardGuard.confirmLeave}
          onCancel={discardGuard.cancelLeave}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  saveButton: {
    minHeight: 44,
    marginLeft: spacing.sm,
    marginRight: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.accentText,
    borderRadius: radii.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  multilineInput: { height: 150, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.error },
});

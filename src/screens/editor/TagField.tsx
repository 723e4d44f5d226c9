import { without } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppTextInput, useInputFocus } from '../../components/AppTextInput';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { appendTagText, tagTextSchema } from '../../domain/events/eventForm';
import { useValidationMessage } from '../../i18n/useValidationMessage';
import { sizes } from '../../theme';
import { useEventForm } from '../shared/useEventForm';
import { TagSuggestions } from '../tags/TagSuggestions';

export function TagField() {
  const { t } = useTranslation('editor');
  const getValidationMessage = useValidationMessage();
  const { isFocused, focusHandlers } = useInputFocus();
  const { control } = useEventForm();
  const {
    field: { value: tagNames, onChange: setTagNames },
  } = useController({ control, name: 'tagNames' });
  const {
    field: { ref, value: tagText, onChange: setTagText },
  } = useController({ control, name: 'tagText' });
  const issue = tagTextSchema.safeParse(tagText).error?.issues[0];

  function updateTags(nextTagNames: string[], remainingText: string) {
    setTagNames(nextTagNames);
    setTagText(remainingText);
  }

  // Only an ASCII comma commits while typing. An IME reports a full-width comma as part of the
  // text that it is still composing, and replacing that text would interrupt the composition.
  function handleChangeText(text: string) {
    const completedText = text.slice(0, text.lastIndexOf(',') + 1);
    if (completedText !== '' && tagTextSchema.safeParse(completedText).success) {
      const remainingText = text.slice(completedText.length).trimStart();
      updateTags(appendTagText(tagNames, completedText), remainingText);
    } else {
      setTagText(text);
    }
  }

  function handleSubmit() {
    if (!issue) {
      updateTags(appendTagText(tagNames, tagText), '');
    }
  }

  return (
    <>
      <Field
        isLabelHidden
        label={t('tags.label')}
        error={getValidationMessage(issue)}
        isFocused={isFocused}
      >
        <View style={styles.content}>
          {tagNames.map(name => (
            <Chip
              key={name}
              size="compact"
              isHighlighted
              label={`#${name}`}
              aria-label={t('tags.remove', { name })}
              trailingIcon="close"
              onPress={() => setTagNames(without(tagNames, name))}
            />
          ))}
          <AppTextInput
            {...focusHandlers}
            ref={ref}
            aria-label={t('tags.label')}
            placeholder={t('tags.placeholder')}
            value={tagText}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
            submitBehavior={tagText === '' ? 'blurAndSubmit' : 'submit'}
            onChangeText={handleChangeText}
            onSubmitEditing={handleSubmit}
            style={styles.input}
          />
        </View>
      </Field>
      <TagSuggestions
        tagText={tagText}
        selectedNames={tagNames}
        onSelect={name => updateTags([...tagNames, name], '')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  input: { flexBasis: 96, flexGrow: 1, minHeight: sizes.touchTarget },
});

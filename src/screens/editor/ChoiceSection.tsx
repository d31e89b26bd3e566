import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note } from '../../components/Note';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Draft } from './draftStore';
import { useDraftField } from './useDraft';

type ChoiceField = 'size' | 'style' | 'themeMode';

interface ChoiceSectionProps<Field extends ChoiceField> {
  field: Field;
  title: string;
  options: readonly Draft[Field][];
  getOptionLabel: (option: Draft[Field]) => string;
  note?: string;
  /** Replaces the plain update of `field`. */
  onChange?: (option: Draft[Field]) => void;
}

export function ChoiceSection<Field extends ChoiceField>({
  field,
  title,
  options,
  getOptionLabel,
  note,
  onChange,
}: ChoiceSectionProps<Field>): ReactElement {
  const [value, setValue] = useDraftField(field);
  return (
    <Section title={title}>
      <View style={styles.content}>
        <SegmentedControl
          label={title}
          options={options}
          value={value}
          getOptionLabel={getOptionLabel}
          onChange={onChange ?? setValue}
        />
        {note && <Note message={note} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
});

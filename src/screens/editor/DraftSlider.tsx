import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderRow, type SliderRowProps } from './SliderRow';
import { useDraftField } from './useDraft';

interface DraftSliderProps extends Pick<SliderRowProps, 'maxValue' | 'unit'> {
  field: 'transparency' | 'blur' | 'cornerRadius';
}

export const DraftSlider = memo(function DraftSliderView({
  field,
  maxValue,
  unit,
}: DraftSliderProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useDraftField(field);
  return (
    <SliderRow
      label={t(`editor.${field}`)}
      value={value}
      maxValue={maxValue}
      unit={unit}
      onChange={setValue}
    />
  );
});

import { type ReactNode, useState } from 'react';

import type { IconName } from '@/components/Icon';
import { RadioRow } from '@/components/RadioRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';

interface OptionRowProps<Option> {
  icon: IconName;
  title: string;
  options: readonly Option[];
  selectedOption: Option;
  formatOption: (option: Option) => string;
  onSelect: (option: Option) => void;
}

/** A row that shows the selected option and opens a sheet with the others. */
export function OptionRow<Option extends string | number>({
  icon,
  title,
  options,
  selectedOption,
  formatOption,
  onSelect,
}: OptionRowProps<Option>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={formatOption(selectedOption)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} title={title}>
        <RowGroup>
          {options.map((option) => (
            <RadioRow
              key={option}
              title={formatOption(option)}
              isChecked={option === selectedOption}
              onPress={() => {
                setIsSheetVisible(false);
                onSelect(option);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

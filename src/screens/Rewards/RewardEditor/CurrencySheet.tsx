import { currencySchema } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { BottomSheet } from '../../../components/ui/BottomSheet/BottomSheet';
import { CheckIndicator } from '../../../components/ui/Checkbox/CheckIndicator';
import { DividedList } from '../../../components/ui/DividedList/DividedList';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { SearchField } from '../../../components/ui/SearchField/SearchField';
import { CURRENCIES, type Currency } from './currencies';

interface CurrencySheetProps {
  selectedCode: string | null;
  onSelect(code: string): void;
  onClose(): void;
}

/** Falls back to the typed code itself, so that an unlisted currency can be chosen too. */
function searchCurrencies(searchText: string): Currency[] {
  const term = searchText.trim().toLowerCase();
  const matches = CURRENCIES.filter(({ code, name }) =>
    ` ${code} ${name}`.toLowerCase().includes(` ${term}`),
  );
  const typedCode = currencySchema.safeParse(searchText).data;
  return matches.length === 0 && typedCode
    ? [{ code: typedCode, name: 'Other currency' }]
    : matches;
}

export function CurrencySheet({
  selectedCode,
  onSelect,
  onClose,
}: CurrencySheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const currencies = searchCurrencies(searchText);

  function selectCurrency(code: string): void {
    onClose();
    onSelect(code);
  }

  return (
    <BottomSheet isVisible title="Currency" onClose={onClose}>
      <SearchField label="Search by name or code" value={searchText} onChangeText={setSearchText} />
      <DividedList>
        {currencies.map(({ code, name }) => (
          <ListRow
            key={code}
            role="radio"
            title={name}
            subtitle={code}
            isChecked={code === selectedCode}
            trailing={<CheckIndicator isChecked={code === selectedCode} />}
            onPress={() => selectCurrency(code)}
          />
        ))}
      </DividedList>
      {currencies.length === 0 && (
        <FieldMessage hint="No match. Type its 3-letter code, like PEN." />
      )}
    </BottomSheet>
  );
}

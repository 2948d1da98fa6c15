import { startTransition, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Input } from './TextField';

interface SearchFieldProps {
  label: string;
  testID?: string;
  onSearch: (query: string) => void;
}

/** Holds its own text, so that a keystroke shows before the results are drawn. */
export function SearchField({ onSearch, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function type(typed: string): void {
    setText(typed);
    startTransition(() => onSearch(typed.trim()));
  }

  const clear = (
    <IconButton icon="close" title={t('common.clearSearch')} onPress={() => type('')} />
  );
  return (
    <Input
      placeholder={props.label}
      returnKeyType="search"
      autoCorrect={false}
      autoCapitalize="none"
      before={<Icon name="search" size={20} />}
      after={text !== '' && clear}
      value={text}
      onChangeText={type}
      {...props}
    />
  );
}

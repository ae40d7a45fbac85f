import { useDeferredValue, useState } from 'react';

import { SearchBar } from '@/components/search/search-bar';
import { SearchResults } from '@/components/search/search-results';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export default function SearchScreen() {
  const { goBack } = useAppNavigation();
  const [inputText, setInputText] = useState('');
  const queryText = useDeferredValue(inputText.trim());

  return (
    <Screen testID="search-screen" avoidsKeyboard>
      <SearchBar value={inputText} onChangeText={setInputText} onCancel={goBack} />
      <SearchResults queryText={queryText} />
    </Screen>
  );
}

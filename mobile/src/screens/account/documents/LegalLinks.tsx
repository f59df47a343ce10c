import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/controls/Button';

import { DOCUMENTS } from './documents';

export function LegalLinks() {
  const navigation = useNavigation();
  return (['terms', 'privacy'] as const).map((name) => (
    <Button
      key={name}
      label={DOCUMENTS[name].title}
      variant="link"
      onPress={() => navigation.navigate('Document', { name })}
    />
  ));
}

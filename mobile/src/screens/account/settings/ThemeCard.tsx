import { ChipGroup } from '@/components/controls/ChipGroup';
import { Card, SectionTitle } from '@/components/layout/Card';
import { useSettingsStore } from '@/stores/settingsStore';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeCard() {
  const currentTheme = useSettingsStore((settings) => settings.theme);
  return (
    <Card className="px-4 py-3">
      <SectionTitle title="Theme">
        <ChipGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={currentTheme}
          onChange={(theme) => useSettingsStore.setState({ theme })}
        />
      </SectionTitle>
    </Card>
  );
}

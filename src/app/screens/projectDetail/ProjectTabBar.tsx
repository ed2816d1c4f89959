import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { ProjectTab } from '../../../shared/navigation';
import { createOptions, Text } from '../../../shared/ui';
import { TAB_LIST_ROLE } from '../../navigation/tabListRole';

const TABS = createOptions<ProjectTab>({
  overview: 'Overview',
  progress: 'Progress',
  finance: 'Finance',
  documents: 'Documents',
});

export function ProjectTabBar({
  selectedTab,
  onSelect,
}: {
  selectedTab: ProjectTab;
  onSelect: (tab: ProjectTab) => void;
}): ReactElement {
  return (
    <View {...TAB_LIST_ROLE} className="mb-3 border-b border-border bg-background">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow px-2"
      >
        {TABS.map(({ value, label }) => {
          const isSelected = value === selectedTab;
          return (
            <Pressable
              key={value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              className={clsx(
                'min-h-12 grow items-center justify-center border-b-2 px-1.5 active:opacity-60',
                isSelected ? 'border-physical' : 'border-transparent',
              )}
            >
              <Text
                size="detail"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'info' : 'secondary'}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { Card } from '@components/ui/Card';
import { Chip } from '@components/ui/Chip';
import { ChipRow } from '@components/ui/ChipRow';
import { SectionTitle } from '@components/ui/SectionTitle';
import { SegmentedControl } from '@components/ui/SegmentedControl';
import { findLabPreset } from '@domain/labValues';
import type { LabTrend } from '../trendSeries';
import { getNameWithUnit } from '../trendText';
import { TrendChart } from './TrendChart';

interface LabTrendsCardProps {
  title: string;
  trends: readonly LabTrend[];
}

/** Charts one of `trends` at a time, so that different units never share an axis. */
export function LabTrendsCard({ title, trends }: LabTrendsCardProps): ReactNode {
  const [selectedKey, setSelectedKey] = useState<string>();
  const trend = trends.find(({ key }) => key === selectedKey) ?? trends[0];
  if (!trend) {
    return null;
  }
  const options = trends.map((option) => {
    const hasSeveralUnits = trends.some(
      ({ key, name }) => key !== option.key && name === option.name,
    );
    return { value: option.key, label: hasSeveralUnits ? getNameWithUnit(option) : option.name };
  });
  // Only the short names of the presets fit in equal segments.
  const fitsInSegments = options.every(({ label }) => findLabPreset(label));
  const selector = fitsInSegments ? (
    <SegmentedControl options={options} value={trend.key} onChange={setSelectedKey} />
  ) : (
    <ChipRow>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          variant={value === trend.key ? 'selected' : 'tinted'}
          onPress={() => setSelectedKey(value)}
        />
      ))}
    </ChipRow>
  );
  return (
    <Card>
      <SectionTitle isInCard title={trends.length > 1 ? title : trend.name} caption={trend.unit} />
      {trends.length > 1 && selector}
      <TrendChart measurement={trend} trend={trend} />
    </Card>
  );
}

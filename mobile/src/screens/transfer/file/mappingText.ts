/** The words of the mapping step. */
import type { ChipOption } from '@/components/controls/ChipGroup';
import type { Field } from '@/domain/import/csv/headers';
import type { Mapping, SettingName } from '@/domain/import/csv/mapping';

/** In the order in which they are shown. */
export const FIELD_LABELS: Record<Exclude<Field, 'id' | 'quantity'>, string> = {
  species: 'Species',
  scientificName: 'Scientific name',
  name: 'Name',
  date: 'Date',
  year: 'Year',
  month: 'Month',
  day: 'Day',
  time: 'Time',
  halfDay: 'AM or PM',
  timeZone: 'Time zone',
  length: 'Length',
  lengthUnit: 'Length unit',
  weight: 'Weight',
  weightUnit: 'Weight unit',
  ounces: 'Ounces',
  bait: 'Bait',
  released: 'Released',
  kept: 'Kept',
  lat: 'Latitude',
  latMinutes: 'Latitude minutes',
  latSeconds: 'Latitude seconds',
  latHemisphere: 'North or south',
  lon: 'Longitude',
  lonMinutes: 'Longitude minutes',
  lonSeconds: 'Longitude seconds',
  lonHemisphere: 'East or west',
  position: 'Coordinates',
  place: 'Place name',
  notes: 'Notes',
};

export type ShownField = keyof typeof FIELD_LABELS;

/** These are listed even without a column; the others only on request. */
export const MAIN_FIELDS: Record<Mapping['kind'], ShownField[]> = {
  catches: ['species', 'date', 'time', 'length', 'weight', 'bait', 'lat', 'lon', 'place', 'notes'],
  waypoints: ['name', 'lat', 'lon', 'notes'],
};

export const KIND_OPTIONS: ChipOption<Mapping['kind']>[] = [
  { value: 'catches', label: 'Catches' },
  { value: 'waypoints', label: 'Waypoints' },
];

type SettingTexts = {
  [Name in SettingName]: { question: string; options: ChipOption<Mapping[Name]>[] };
};

export const SETTING_TEXTS: SettingTexts = {
  dateOrder: {
    question: 'What comes first in dates?',
    options: [
      { value: 'dmy', label: 'Day' },
      { value: 'mdy', label: 'Month' },
      { value: 'ymd', label: 'Year' },
    ],
  },
  lengthUnit: {
    question: 'What are lengths in?',
    options: [
      { value: 'in', label: 'Inches' },
      { value: 'cm', label: 'cm' },
      { value: 'mm', label: 'mm' },
      { value: 'ft', label: 'ft' },
      { value: 'm', label: 'm' },
    ],
  },
  weightUnit: {
    question: 'What are weights in?',
    options: [
      { value: 'lb', label: 'Pounds' },
      { value: 'oz', label: 'Ounces' },
      { value: 'kg', label: 'kg' },
      { value: 'g', label: 'g' },
    ],
  },
  hemispheres: {
    question: 'Where are these positions?',
    options: [
      { value: 'NW', label: 'North, west' },
      { value: 'NE', label: 'North, east' },
      { value: 'SE', label: 'South, east' },
      { value: 'SW', label: 'South, west' },
    ],
  },
};

export * from './LocationsField';
export * from './MemberFields';
export * from './MemberPickerSheet';
export * from './PickerSheet';
export * from './SelectField';
export * from './TeamField';
export * from './pickerState';
export { useLocationsQuery, useSaveLocationMutation, useTeamOptionsQuery } from './pickerQueries';

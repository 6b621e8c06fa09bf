import type { ImportField, ImportRowPosition } from '@stickside/contract';

import type { SheetRow } from '../file/SheetRow';
import type { ValueRule } from './valueRules';

/** The columns that one kind of import understands. */
export interface TableFormat<Field extends ImportField> {
  /** Each field's headers: English, Dutch, then other aliases, in order of preference. */
  headersByField: Record<Field, readonly [english: string, dutch: string, ...string[]]>;
  /** Returns the fields that need a column, given those that have one. */
  listRequiredFields: (hasColumn: (field: Field) => boolean) => Field[];
  /** Returns the rules that recognise a field by its values. Of fields that share a rule, the usual one is first. */
  getValueRules: (hasColumn: (field: Field) => boolean) => Partial<Record<Field, ValueRule>>;
  /** Returns the field of a first column without a header, if its distinct `values` settle it. */
  findUnnamedField?: (values: string[], hasColumn: (field: Field) => boolean) => Field | undefined;
}

/** A sheet whose columns have their fields. */
export interface SheetLayout {
  name?: string;
  headerPosition: ImportRowPosition;
  /** A field can have several columns, such as "Mobile" and "Phone". The preferred one is first. */
  columnsByField: Map<string | undefined, { index: number; header: string }[]>;
  headerWidth: number;
  dataRows: SheetRow[];
  footerRows: SheetRow[];
}

export function listFields<Field extends ImportField>(format: TableFormat<Field>): Field[] {
  return Object.keys(format.headersByField) as Field[];
}

/** Returns the required fields that none of `columns` has. */
export function listMissingFields<Field extends ImportField>(
  format: TableFormat<Field>,
  columns: { field?: Field }[],
): Field[] {
  const hasColumn = (field: Field): boolean => columns.some(column => column.field === field);
  return format.listRequiredFields(hasColumn).filter(field => !hasColumn(field));
}

export function hasRequiredFields<Field extends ImportField>(
  format: TableFormat<Field>,
  columns: { field?: Field }[],
): boolean {
  return listMissingFields(format, columns).length === 0;
}

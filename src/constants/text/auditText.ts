import type { FaultKind } from '../../database/audit/auditResult';
import { formatCount, formatCountOf } from '../../utils/formatNumber';

interface FaultText {
  title: string;
  /** One line on why the check matters. */
  reason: string;
  /** The name of the list of faults. */
  listTitle: string;
  noFaults: string;
  /** `share` is "3 of 40" for a percentage check. */
  describeFaults(count: number, share: string): string;
}

const FAULTS: Record<FaultKind, FaultText> = {
  rooted: {
    title: 'Rooted',
    reason: "An object with no owner and no place in the tree can't be traced or found.",
    listTitle: 'Not rooted',
    noFaults: 'Every object is rooted',
    describeFaults: (_count, share) => `${share} not rooted`,
  },
  outsideTree: {
    title: 'Outside the tree',
    reason: "Their chain of parents doesn't reach the project, so other tools may leave them out.",
    listTitle: 'Outside the tree',
    noFaults: 'None outside the spatial tree',
    describeFaults: (count) => `${formatCount(count)} outside the spatial tree`,
  },
  propertyCoverage: {
    title: 'Property coverage',
    reason: 'Schedules and handover data are built from property sets.',
    listTitle: 'No property set',
    noFaults: 'Every element has a property set',
    describeFaults: (_count, share) => `${share} without a property set`,
  },
  materials: {
    title: 'Materials',
    reason:
      'Cost and carbon figures need materials. Spaces are left out, and a whole passes when all its parts have one.',
    listTitle: 'No material',
    noFaults: 'Every element has a material',
    describeFaults: (_count, share) => `${share} without a material`,
  },
  classification: {
    title: 'Classification',
    reason: 'Codes tie elements to the specification and the cost plan.',
    listTitle: 'No classification',
    noFaults: 'Every element is classified',
    describeFaults: (_count, share) => `${share} without a classification`,
  },
  duplicateGuid: {
    title: 'Duplicate GUID',
    reason: 'Revisions and notes are matched by GUID, so each must be unique.',
    listTitle: 'Duplicate GUID',
    noFaults: 'Every GUID is unique',
    describeFaults: (count) => `${formatCountOf(count, 'GUID')} used more than once`,
  },
  missingName: {
    title: 'Missing name',
    reason: 'An element with no name is hard to find, schedule or discuss.',
    listTitle: 'Missing name',
    noFaults: 'Every element has a name',
    describeFaults: (count) => `${formatCountOf(count, 'element')} without a name`,
  },
  emptyPset: {
    title: 'Empty property set',
    reason: 'An empty set often means that data was lost in the export.',
    listTitle: 'Empty property sets',
    noFaults: 'Every set has a property',
    describeFaults: (count) => `${formatCountOf(count, 'set')} without a property`,
  },
};

export const AUDIT_TEXT = {
  title: 'Audit',
  faults: FAULTS,
  states: { pass: 'Pass', warn: 'Warn', fail: 'Fail' },
  notChecked: 'Not checked',
  nothingToCheck: 'No elements to check',
  share: (count: number, checkedCount: number): string =>
    `${formatCount(count)} of ${formatCount(checkedCount)}`,
  thresholds:
    'A percentage passes at 90% or more, fails under 50%, and warns in between. A count passes only at 0.',
  cutShort: (fileName: string): string => `${fileName} is cut short.`,
  cutShortDetail: 'These results cover only the part that could be read.',
  noFaults: 'Nothing is at fault.',
  faultCount: (count: number): string => `${formatCount(count)} at fault`,
} as const;

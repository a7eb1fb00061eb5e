// Decimal, like the sizes that the Library shows.
const MEGABYTE = 1_000_000;

/** Above this unpacked size the user is warned before parsing starts. */
export const LARGE_MODEL_BYTES = 500 * MEGABYTE;
export const MAX_MODEL_BYTES = 2000 * MEGABYTE;
export const MAX_IDS_BYTES = 20 * MEGABYTE;
/** Applies to the unpacked size. */
export const MAX_BCF_BYTES = 200 * MEGABYTE;
/** Applies to lists, XML elements, placements, mapped items and assemblies. */
export const MAX_NESTING_DEPTH = 256;
/** Exporters write one boolean result for each cut, so real chains are long. */
export const MAX_BOOLEAN_CHAIN_LENGTH = 10_000;

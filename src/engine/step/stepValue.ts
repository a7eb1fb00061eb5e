/** A reference to another record, such as `#12`. */
export class StepReference {
  constructor(readonly id: number) {}
}

/** An enumeration item in upper case, without dots. `.T.` and `.F.` decode to booleans instead. */
export class StepEnum {
  constructor(readonly name: string) {}
}

/** A value wrapped in its defined type, such as `IFCLABEL('a')`. `typeName` is in upper case. */
export class StepTypedValue {
  constructor(
    readonly typeName: string,
    readonly value: StepValue,
  ) {}
}

/** Unset (`$`) and derived (`*`) attributes decode to null. */
export type StepValue =
  null | boolean | number | string | StepReference | StepEnum | StepTypedValue | StepValue[];

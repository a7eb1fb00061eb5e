import { IfcClass } from '../../schema/ifcClass';
import type { IfcSchema } from '../../schema/ifcSchema';
import { MAX_CLASS_COUNT } from '../../step/classNameTable';
import { createUnreadableModelError, UNREADABLE_CAUSES } from '../../step/unreadableModel';
import { resolveValueType, type ValueType } from './stepLiterals';

/** An explicit or inverse attribute, with its type resolved. */
export interface Member extends ValueType {
  /** The position among the explicit attributes; -1 for an inverse attribute. */
  index: number;
  /** The class of a record that is written in place with no `xsi:type`. */
  declaredClassName: string | null;
  /** For an inverse attribute, the attribute of the other record that refers back. */
  backAttributeName: string | null;
}

export interface ClassLayout {
  ifcClass: IfcClass;
  stepName: string;
  explicitMembers: Member[];
  membersByName: Map<string, Member>;
  /** The values of a new record, to be copied. */
  unsetValues: string[];
  /** The attributes that an inverse attribute of another record can supply. */
  inverseTargetIndexes: number[];
}

interface WrappedType extends ValueType {
  stepName: string;
}

/** Resolves the element names of an ifcXML file against its schema, once for each name. */
export class ClassLayouts {
  private readonly wrappedTypes = new Map<string, WrappedType>();
  private readonly layouts = new Map<string, ClassLayout>();
  /** `Class.Attribute` for the target of every inverse attribute in the schema. */
  private readonly inverseTargets: Set<string>;

  constructor(readonly schema: IfcSchema) {
    const inverses = schema.listClasses().flatMap((ifcClass) => ifcClass.ownInverseAttributes);
    this.inverseTargets = new Set(
      inverses.map(({ className, attributeName }) => `${className}.${attributeName}`),
    );
  }

  /** Returns null when `name` names no class, known or unknown. */
  findLayout(name: string): ClassLayout | null {
    const cachedLayout = this.layouts.get(name);
    if (cachedLayout) return cachedLayout;
    if (this.findWrappedType(name) || !/^ifc(?!xml$)\w+$/i.test(name)) return null;
    if (this.layouts.size === MAX_CLASS_COUNT) {
      throw createUnreadableModelError(UNREADABLE_CAUSES.tooManyClasses);
    }
    // An unknown class keeps the attributes by which the STEP reader recognises an element.
    const ifcClass =
      this.schema.findClass(name) ?? new IfcClass(name, this.schema.findClass('IfcElement'));
    const layout = this.createLayout(ifcClass);
    this.layouts.set(name, layout);
    return layout;
  }

  /** Finds the type of an element such as `IfcLabel-wrapper`. */
  findWrappedType(name: string): WrappedType | null {
    const cachedType = this.wrappedTypes.get(name);
    if (cachedType) return cachedType;
    const typeName = this.schema.findType(name.replace('-wrapper', ''))?.name;
    if (!typeName) return null;
    const type = { ...resolveValueType(this.schema, typeName), stepName: typeName.toUpperCase() };
    this.wrappedTypes.set(name, type);
    return type;
  }

  private createLayout(ifcClass: IfcClass): ClassLayout {
    const membersByName = new Map<string, Member>();
    for (const { name, className, attributeName } of ifcClass.listInverseAttributes()) {
      membersByName.set(name, {
        kind: 'RECORD',
        aggregateDepth: 1,
        index: -1,
        declaredClassName: className,
        backAttributeName: attributeName,
      });
    }
    const explicitMembers = ifcClass.attributes.map((attribute, index) => {
      const { kind, aggregateDepth } = resolveValueType(
        this.schema,
        attribute.typeName,
        attribute.aggregateDepth,
      );
      const declaredClassName = kind === 'RECORD' ? attribute.typeName : null;
      const member: Member = {
        kind,
        aggregateDepth,
        index,
        declaredClassName,
        backAttributeName: null,
      };
      membersByName.set(attribute.name, member);
      return member;
    });
    const inverseTargetIndexes = ifcClass.attributeNames.flatMap((name, index) =>
      this.isInverseTarget(ifcClass, name) ? [index] : [],
    );
    const stepName = this.schema.findClass(ifcClass.name)
      ? ifcClass.name.toUpperCase()
      : ifcClass.name;
    const unsetValues = explicitMembers.map(() => '');
    return {
      ifcClass,
      stepName,
      unsetValues,
      explicitMembers,
      membersByName,
      inverseTargetIndexes,
    };
  }

  private isInverseTarget(ifcClass: IfcClass | null, attributeName: string): boolean {
    if (!ifcClass) return false;
    return (
      this.inverseTargets.has(`${ifcClass.name}.${attributeName}`) ||
      this.isInverseTarget(ifcClass.supertype, attributeName)
    );
  }
}

/**
 * One frame for each open element inside a record. The dialects differ only in how a record sits in
 * an attribute, so one set of frames reads both, and files that mix them:
 *
 *   IFC2X3  <Location><IfcCartesianPoint id="i1"><Coordinates>…
 *   IFC4    <Location id="i1" xsi:type="IfcCartesianPoint" Coordinates="0 0 0"/>
 */
import type { XmlAttribute } from '../xmlTokenizer';
import { joinItems, type AggregateItem } from './aggregateItems';
import type { ClassLayout, ClassLayouts, Member } from './classLayout';
import { readControlAttributes, type ControlAttributes } from './controlAttributes';
import { formatId, formatText, type ValueType } from './stepLiterals';
import type { XmlRecord, XmlRecordSink } from './xmlRecord';

export interface Frame {
  /** The element's text so far, or null when it is of no use. */
  text: string | null;
  openChild(name: string, attributes: XmlAttribute[]): Frame;
  close(): void;
}

interface FrameContext {
  layouts: ClassLayouts;
  sink: XmlRecordSink;
}

/** An element with no meaning of its own. Records inside it are still read. */
export class ContainerFrame implements Frame {
  text = null;

  constructor(private readonly context: FrameContext) {}

  openChild(name: string, attributes: XmlAttribute[]): Frame {
    const controls = readControlAttributes(attributes);
    const layout = this.context.layouts.findLayout(controls.typeName ?? name);
    if (!layout || controls.referencedId !== null) return this;
    return new RecordFrame(this.context, layout, controls.id, attributes);
  }

  close(): void {}
}

class RecordFrame implements Frame {
  text = null;
  readonly record: XmlRecord;

  constructor(
    private readonly context: FrameContext,
    layout: ClassLayout,
    xmlId: string | null,
    attributes: XmlAttribute[],
  ) {
    const values = layout.unsetValues.slice();
    this.record = { id: context.sink.getRecordId(xmlId), isShared: xmlId !== null, layout, values };
    for (const { name, value } of attributes) {
      const member = layout.membersByName.get(name.local);
      if (member && member.index >= 0) values[member.index] = formatText(value, member);
    }
  }

  openChild(name: string, attributes: XmlAttribute[]): Frame {
    const member = this.record.layout.membersByName.get(name);
    if (!member) return new ContainerFrame(this.context).openChild(name, attributes);
    return new MemberFrame(this.context, this.record, member, attributes);
  }

  close(): void {
    this.context.sink.addRecord(this.record);
  }
}

/** An element that holds a value of `type`: as text, or as one child element for each item. */
abstract class ValueFrame implements Frame {
  text: string | null = '';
  private items: AggregateItem[] = [];

  constructor(
    protected readonly context: FrameContext,
    protected readonly type: ValueType,
    protected readonly controls: ControlAttributes,
  ) {}

  abstract close(): void;

  openChild(name: string, attributes: XmlAttribute[]): Frame {
    const controls = readControlAttributes(attributes);
    return this.openItem(controls.typeName ?? name, controls, attributes);
  }

  addItem(literal: string, position: string | null): void {
    const item = { literal, position };
    // Most elements hold one item, and `push` would reserve room for seventeen.
    if (this.items.length === 0) this.items = [item];
    else this.items.push(item);
  }

  protected addReference(id: number, position: string | null): void {
    this.addItem(formatId(id), position);
  }

  protected openItem(
    typeName: string,
    controls: ControlAttributes,
    attributes: XmlAttribute[],
  ): Frame {
    const { context } = this;
    this.text = null;
    if (controls.referencedId !== null) {
      this.addReference(context.sink.getRecordId(controls.referencedId), controls.position);
      return new ContainerFrame(context);
    }
    const canHoldRecords = this.type.kind === 'RECORD' || this.type.kind === 'SELECT';
    const layout = canHoldRecords ? context.layouts.findLayout(typeName) : null;
    if (!layout) return this.openWrapper(typeName, controls);
    const frame = new RecordFrame(context, layout, controls.id, attributes);
    this.addReference(frame.record.id, controls.position);
    return frame;
  }

  /** Returns an aggregate without its parentheses, and empty text for no value. */
  protected formatContent(): string {
    if (this.items.length > 0)
      return joinItems(this.items, this.type.aggregateDepth, this.controls.arraySize);
    return this.text === null || this.controls.isNil ? '' : formatText(this.text, this.type);
  }

  private openWrapper(name: string, controls: ControlAttributes): Frame {
    const { context, type } = this;
    // Only the member of a select carries its type name in STEP.
    const selectedType = type.kind === 'SELECT' ? context.layouts.findWrappedType(name) : null;
    const itemType = selectedType ?? {
      kind: type.kind,
      aggregateDepth: name.startsWith('Seq-') ? 1 : 0,
    };
    return new WrapperFrame(context, itemType, controls, this, selectedType?.stepName ?? null);
  }
}

/** A simple value in an element of its own, such as `<IfcLabel-wrapper>` or `<ex:double-wrapper>`. */
class WrapperFrame extends ValueFrame {
  constructor(
    context: FrameContext,
    type: ValueType,
    controls: ControlAttributes,
    private readonly parent: ValueFrame,
    private readonly typeName: string | null,
  ) {
    super(context, type, controls);
  }

  close(): void {
    let literal = this.formatContent();
    if (literal === '') return;
    if (this.type.aggregateDepth > 0) literal = `(${literal})`;
    if (this.typeName !== null) literal = `${this.typeName}(${literal})`;
    this.parent.addItem(literal, this.controls.position);
  }
}

/** An explicit or inverse attribute that is written as an element. */
class MemberFrame extends ValueFrame {
  /** Set when this element is itself the attribute's record or value. */
  private inlineFrame: Frame | null = null;

  constructor(
    context: FrameContext,
    private readonly owner: XmlRecord,
    private readonly member: Member,
    attributes: XmlAttribute[],
  ) {
    super(context, member, readControlAttributes(attributes));
    const { referencedId, typeName, hasIfcAttributes } = this.controls;
    if (member.kind === 'RECORD') this.text = null;
    if (referencedId !== null || typeName !== null || hasIfcAttributes) this.openInline(attributes);
  }

  override openChild(name: string, attributes: XmlAttribute[]): Frame {
    // No IFC attribute starts with "Ifc", so any other child belongs to a record written in place.
    if (!this.inlineFrame && this.member.kind === 'RECORD' && !name.startsWith('Ifc'))
      this.openInline([]);
    return this.inlineFrame
      ? this.inlineFrame.openChild(name, attributes)
      : super.openChild(name, attributes);
  }

  close(): void {
    if (this.inlineFrame) {
      if (this.inlineFrame.text !== null) this.inlineFrame.text = this.text;
      this.inlineFrame.close();
    }
    const { index, aggregateDepth } = this.member;
    const content = index < 0 ? '' : this.formatContent();
    if (content === '') return;
    const { values } = this.owner;
    const isRepeated = aggregateDepth > 0 && values[index] !== '';
    values[index] = isRepeated ? `${values[index]},${content}` : content;
  }

  protected override addReference(id: number, position: string | null): void {
    const { backAttributeName } = this.member;
    if (backAttributeName === null) super.addReference(id, position);
    else this.context.sink.addBackReference(id, backAttributeName, this.owner.id);
  }

  private openInline(attributes: XmlAttribute[]): void {
    const typeName = this.controls.typeName ?? this.member.declaredClassName ?? '';
    this.inlineFrame = this.openItem(typeName, this.controls, attributes);
    this.text = this.inlineFrame.text;
  }
}

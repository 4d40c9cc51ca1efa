import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** The objects differ by phone. AddressBookPort describes each call. */
export interface Spec extends TurboModule {
  getAccess(): Promise<string>;
  canAccessNotes(): Promise<boolean>;
  listContainers(): Promise<CodegenTypes.UnsafeObject[]>;
  listRecordIds(): Promise<string[]>;
  listLinkedIds(recordIds: ReadonlyArray<string>): Promise<string[]>;
  readRecords(
    recordIds: ReadonlyArray<string>,
  ): Promise<CodegenTypes.UnsafeObject[]>;
  readPhoto(recordId: string): Promise<string | null>;
  apply(
    operations: ReadonlyArray<CodegenTypes.UnsafeObject>,
  ): Promise<string[]>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TidykinAddressBook');

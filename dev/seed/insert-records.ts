export { insertRecords, type RecordSet as SeedRecords } from "../../src/features/archive/data/insert-records";

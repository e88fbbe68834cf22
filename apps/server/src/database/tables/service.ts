export interface ServiceTables {
  service_settings: { name: string; value: string };
}

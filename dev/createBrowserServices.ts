import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/Services';
import { createBrowserReportExporter } from './createBrowserReportExporter';
import { SCENARIOS } from './scenarios';

function replaceMethod(services: Services, methodName: string, replacement: () => Promise<never>): void {
  const service = Object.values(services).find((candidate) => methodName in candidate);
  if (!service) throw new Error(`No service has a method named "${methodName}"`);
  Object.assign(service, { [methodName]: replacement });
}

/**
 * The device services with a browser fake of the report exporter. Each URL parameter can repeat:
 * `scenario=<name>` applies one of `SCENARIOS`, `fail=<method>` makes a service method reject,
 * and `pending=<method>` makes it never settle.
 */
export function createBrowserServices(parameters: URLSearchParams): Services {
  const services = { ...createDeviceServices(), reportExporter: createBrowserReportExporter() };

  for (const name of parameters.getAll('scenario')) {
    if (!(name in SCENARIOS))
      throw new Error(`Unknown scenario "${name}". Use one of: ${Object.keys(SCENARIOS)}`);
    SCENARIOS[name](services);
  }
  for (const methodName of parameters.getAll('fail')) {
    replaceMethod(services, methodName, () => Promise.reject(new Error(`Injected failure of ${methodName}`)));
  }
  for (const methodName of parameters.getAll('pending')) {
    replaceMethod(services, methodName, () => new Promise(() => {}));
  }
  return services;
}

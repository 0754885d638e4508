import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const MONTH_KEYS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

type MockResponse = {
  statusCode: number;
  elevationM: number;
  radiationUnit: string;
  /** By parameter. Each later month is 1 higher than the previous month. */
  januaryValues: Record<string, number>;
};

export type MockPowerServer = {
  baseUrl: string;
  /** Tests mutate this to configure the responses. */
  response: MockResponse;
  requestUrls: URL[];
  close: () => Promise<void>;
};

function buildClimatology(januaryValue: number): Record<string, number> {
  const monthEntries = MONTH_KEYS.map((monthKey, index) => [monthKey, januaryValue + index]);
  return { ...Object.fromEntries(monthEntries), ANN: januaryValue + 5.5 };
}

/** Follows the shape of a response of the POWER Climatology API v2.10.0. */
function buildBody(query: URLSearchParams, response: MockResponse): object {
  const requestedParameters = query.get('parameters')!.split(',');
  const parameterEntries = Object.entries(response.januaryValues)
    .filter(([parameter]) => requestedParameters.includes(parameter))
    .map(([parameter, januaryValue]) => [parameter, buildClimatology(januaryValue)]);
  const coordinates = [Number(query.get('longitude')), Number(query.get('latitude')), response.elevationM];
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties: { parameter: Object.fromEntries(parameterEntries) },
    header: { fill_value: -999 },
    parameters: requestedParameters.includes('ALLSKY_SFC_SW_DWN')
      ? { ALLSKY_SFC_SW_DWN: { units: response.radiationUnit } }
      : {},
  };
}

export async function startMockPowerServer(): Promise<MockPowerServer> {
  const requestUrls: URL[] = [];
  const response: MockResponse = {
    statusCode: 200,
    elevationM: 400,
    radiationUnit: 'kW-hr/m^2/day',
    januaryValues: { ALLSKY_SFC_SW_DWN: 1, T2M: 20, T2M_RANGE: 10, RH2M: 60, WS10M: 3, PRECTOTCORR: 2 },
  };
  const server = createServer((request, serverResponse) => {
    const url = new URL(request.url!, 'http://127.0.0.1');
    requestUrls.push(url);
    serverResponse.writeHead(response.statusCode, { 'Content-Type': 'application/json' });
    serverResponse.end(JSON.stringify(buildBody(url.searchParams, response)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function close(): Promise<void> {
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  const { port } = server.address() as AddressInfo;
  return { baseUrl: `http://127.0.0.1:${port}`, response, requestUrls, close };
}

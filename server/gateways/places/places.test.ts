import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { getMunicipalities } from "@brazilian-utils/brazilian-utils/get-municipalities";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { gazetteer, type Town } from "@/server/gateways/places/gazetteer";
import { createGeocoder } from "@/server/gateways/places/geocoder";
import { largestTowns } from "@/server/gateways/places/largest-towns";
import { missingSeats } from "@/server/gateways/places/missing-seats";
import { placeOf } from "@/server/gateways/places/place-of";
import { searchTowns, townInAddress } from "@/server/gateways/places/towns";

describe("the place of a point", () => {
  test.each([
    ["a district of São Paulo", -23.5575, -46.67, "SP", "America/Sao_Paulo", "São Paulo"],
    ["the surf at Copacabana", -22.975, -43.18, "RJ", "America/Sao_Paulo", "Rio de Janeiro"],
    ["Manaus", -3.1, -60.02, "AM", "America/Manaus", "Manaus"],
    ["the west of Amazonas", -6.66, -69.87, "AM", "America/Eirunepe", "Eirunepé"],
    ["Recife's beach", -8.09, -34.88, "PE", "America/Recife", "Recife"],
    ["Fernando de Noronha", -3.8403, -32.412, "PE", "America/Noronha", "Fernando de Noronha"],
    ["Brasília", -15.8, -47.888, "DF", "America/Sao_Paulo", "Brasília"],
    ["the Federal District's southern edge", -16.047, -48.035, "DF", "America/Sao_Paulo", "Brasília"],
    ["Goiás, across the street from it", -16.056, -48.035, "GO", "America/Sao_Paulo", "Novo Gama"],
    ["Petrolina's bank of the river", -9.4025, -40.502, "PE", "America/Recife", "Petrolina"],
    ["Juazeiro's bank", -9.412, -40.505, "BA", "America/Bahia", "Juazeiro"],
  ])("%s", async (_, lat, lng, uf, timeZone, town) => {
    expect((await placeOf({ lat, lng })).value).toMatchObject({ uf, timeZone, town });
  });

  test("offers the neighbouring state only near a border", async () => {
    expect((await placeOf({ lat: -5.089, lng: -42.81 })).value?.nearbyUfs).toEqual(["PI", "MA"]);
    expect((await placeOf({ lat: -23.5575, lng: -46.67 })).value?.nearbyUfs).toEqual(["SP"]);
  });

  test.each([
    ["Lisbon", 38.72, -9.14, "outside_brazil"],
    ["Ciudad del Este, over the bridge", -25.51, -54.62, "outside_brazil"],
    ["the open sea", -25, -40, "outside_brazil"],
    ["Tokyo", 35.68, 139.69, "outside_brazil"],
    ["São Paulo, swapped", -46.67, -23.5575, "point_swapped"],
  ])("refuses %s", async (_, lat, lng, code) => {
    expect(await placeOf({ lat, lng })).toEqual({ refusal: { code } });
  });
});

describe("towns", () => {
  test("the largest are all in the gazetteer, and lead it", async () => {
    const leading = (await gazetteer()).towns.slice(0, largestTowns.length);
    expect(leading.map((town) => `${town.name}/${town.uf}`)).toEqual(largestTowns);
  });

  test.each([
    ["sao", "São Paulo/SP"],
    ["  BELEM ", "Belém/PA"],
    ["belem pb", "Belém/PB"],
    ["Palmas, Paraná", "Palmas/PR"],
    ["campo grande", "Campo Grande/MS"],
    ["santa barbara doeste", "Santa Bárbara d'Oeste/SP"],
    ["Santa Bárbara do Oeste", "Santa Bárbara d'Oeste/SP"],
    ["Santa Bárbara d´Oeste", "Santa Bárbara d'Oeste/SP"],
    ["santa barbara d’ oeste sp", "Santa Bárbara d'Oeste/SP"],
    ["Santa Bárbara do Oe", "Santa Bárbara d'Oeste/SP"],
    ["Mesquita, Rio de Janeiro", "Mesquita/RJ"],
    ["Santana do Livramento", "Sant'Ana do Livramento/RS"],
    ["rio de", "Rio de Janeiro/RJ"],
    ["janeiro", "Rio de Janeiro/RJ"],
    ["", "São Paulo/SP"],
  ])("searching %j finds %s first", async (typed, expected) => {
    const [town] = await searchTowns(typed, 5);
    expect(`${town?.name}/${town?.uf}`).toBe(expected);
  });

  test.each([
    ["as the IBGE writes it", (name: string) => name],
    ["without accents or capitals", (name: string) => name.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase()],
  ])("every municipality is found %s, alone, with its state and in an address", async (_, typed) => {
    const missed = [];
    for (const { name, stateCode: uf } of getMunicipalities()) {
      const isIt = (town?: Town) => town?.name === name && town.municipality === name && town.uf === uf;
      const found = [
        isIt((await searchTowns(typed(name), 1))[0]) || (await searchTowns(typed(name), 20)).some(isIt),
        isIt((await searchTowns(typed(`${name} ${uf}`), 1))[0]),
        isIt(await townInAddress(typed(`Rua Um, 5, ${name} - ${uf}`))),
      ];
      if (found.includes(false)) missed.push(`${name}/${uf} ${found}`);
    }
    expect([getMunicipalities().length, missed]).toEqual([5571, []]);
  });

  test("the seats that GeoNames lacks lie in their own towns", async () => {
    for (const { code, name, stateCode: uf } of getMunicipalities()) {
      const point = missingSeats[code];
      if (point) expect((await placeOf(point)).value).toMatchObject({ town: name, uf });
    }
  });

  test.each([
    ["Av. Paulista, 1000 - Bela Vista, São Paulo - SP, 01310-100", "São Paulo/SP"],
    ["rua sao paulo 100 belo horizonte mg", "Belo Horizonte/MG"],
    ["Rua Amazonas, 10, Campinas, São Paulo, Brasil", "Campinas/SP"],
    ["Rua Dr. Santos, 10, São Paulo", "São Paulo/SP"],
    ["Rua Um, 5, Palmas/PR, 3º andar", "Palmas/PR"],
    ["Rua Um, 5, Palmas, CEP 77.001-002", "Palmas/TO"],
    ["Rua Um, 5, Dourados, Mato Grosso do Sul", "Dourados/MS"],
    ["Avenida Paulista", undefined],
    ["Rua das Flores, 12", undefined],
  ])("the address %j is in %s", async (address, expected) => {
    const town = await townInAddress(address);
    expect(town && `${town.name}/${town.uf}`).toBe(expected);
  });
});

describe("the geocoder", () => {
  const address = "Rua A & B, 10, Manaus - AM";

  async function serverThat(answers: RequestListener) {
    const server = createServer(answers).listen(0, "127.0.0.1");
    await once(server, "listening");
    onTestFinished(() => void server.close().closeAllConnections());
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}/nominatim/`;
  }

  test("asks the operator's server for the address", async () => {
    const asked: URL[] = [];
    const url = await serverThat((request, response) => {
      asked.push(new URL(request.url ?? "", url));
      response.end(JSON.stringify([{ lat: "-3.11", lon: "-60.01" }]));
    });
    const proposal = await createGeocoder({ url, onFailure: vi.fn() }).propose(address);
    expect(proposal).toEqual({ point: { lat: -3.11, lng: -60.01 }, precision: "address" });
    expect(asked.map((sent) => [sent.pathname, sent.searchParams.get("q")])).toEqual([["/nominatim/search", address]]);
  });

  // The fields of Nominatim's JSONv2 output, and the ranks of its "Place Ranking" page.
  const place = (category: string, type: string, rank: number | string) => ({
    place_id: 8_412_345,
    licence: "Data © OpenStreetMap contributors, ODbL 1.0. https://osm.org/copyright",
    ...(type !== "postcode" && { osm_type: "way", osm_id: 123_456 }),
    boundingbox: ["-3.2", "-3.0", "-60.1", "-59.9"],
    lat: "-3.0912345",
    lon: "-60.0254321",
    display_name: "Manaus, Amazonas, Região Norte, Brasil",
    place_rank: rank,
    category,
    type,
    importance: 0.31,
  });

  test.each([
    ["a hospital", place("amenity", "hospital", 30), "address"],
    ["an interpolated house number", place("place", "house", "30"), "address"],
    ["a street", place("highway", "residential", 26), "address"],
    ["a postcode", place("place", "postcode", 21), "town"],
    ["a suburb", place("place", "suburb", 19), "town"],
    ["a city", place("boundary", "administrative", 16), "town"],
  ])("says how precise %s is", async (_, match, precision) => {
    const url = await serverThat((_, response) => response.end(JSON.stringify([match])));
    const proposal = await createGeocoder({ url, onFailure: vi.fn() }).propose(address);
    expect(proposal).toEqual({ point: { lat: -3.0912345, lng: -60.0254321 }, precision });
  });

  const state = JSON.stringify([{ ...place("boundary", "administrative", 8), lat: "-4.48", lon: "-63.52" }]);

  test.each<[string, RequestListener, number]>([
    ["finds nothing", (_, response) => response.end("[]"), 0],
    ["finds a place abroad", (_, response) => response.end('[{"lat":"38.7","lon":"-9.1"}]'), 0],
    ["finds only the state", (_, response) => response.end(state), 0],
    ["refuses the query", (_, response) => response.writeHead(400).end('{"error":{"code":400}}'), 1],
    ["fails", (_, response) => response.writeHead(503).end(), 1],
    ["answers with a page", (_, response) => response.end("<html>"), 1],
    ["never answers", () => undefined, 1],
  ])("proposes the town's centre when that server %s", async (_, answers, failures) => {
    const onFailure = vi.fn();
    const geocoder = createGeocoder({ url: await serverThat(answers), onFailure, timeLimitMs: 2000 });
    expect(await geocoder.propose(address)).toMatchObject({
      precision: "town",
      point: { lat: expect.closeTo(-3.1, 1) },
    });
    expect(onFailure).toHaveBeenCalledTimes(failures);
  });
});

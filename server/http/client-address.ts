import { BlockList, isIPv6 } from "node:net";
import type { Request } from "express";
import { ipKeyGenerator } from "express-rate-limit";

const privateNetworks = new BlockList();
privateNetworks.addSubnet("127.0.0.0", 8);
privateNetworks.addSubnet("10.0.0.0", 8);
privateNetworks.addSubnet("172.16.0.0", 12);
privateNetworks.addSubnet("192.168.0.0", 16);
privateNetworks.addSubnet("fc00::", 7, "ipv6");
privateNetworks.addAddress("::1", "ipv6");

/** The client's address as far as TRUSTED_PROXIES vouches for it. An IPv6 customer's whole block counts as one. */
export function clientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? "");
}

/**
 * Who is guessing a password. Behind a proxy that TRUSTED_PROXIES does not count, everyone has the proxy's private
 * address, and one stranger could use up everyone's guesses. So there the address that the proxy added is taken
 * instead. Forging it gains no more than owning many addresses does: guesses also have a limit over all of them.
 */
export function guesserAddress(request: Request): string {
  const { ip = "", ips } = request;
  const uncounted = privateNetworks.check(ip, isIPv6(ip) ? "ipv6" : "ipv4");
  const forwarded = request
    .get("x-forwarded-for")
    ?.split(",")
    .at(-1 - ips.length);
  return ipKeyGenerator(uncounted && forwarded ? forwarded.trim() : ip);
}

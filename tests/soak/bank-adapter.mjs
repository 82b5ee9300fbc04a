// An operator's adapter, for the soak's bank. That bank is another process, so what it has paid outlives any server.
async function call(operation, transfer) {
  const response = await fetch(`${process.env.SOAK_BANK_URL}/${operation}`, {
    method: "POST",
    body: JSON.stringify(transfer),
  });
  return response.json();
}

export default function openRail() {
  const payers = process.env.SOAK_PAYERS.split(",");
  return { payers, send: (transfer) => call("send", transfer), ask: (transfer) => call("ask", transfer) };
}

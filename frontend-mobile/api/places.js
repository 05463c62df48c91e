export const fetchPlaces = (client, { q, lat, lng }, signal) =>
  client.get("/places", { params: { q, lat, lng }, signal });

export const fetchPlaceCredits = (client, signal) => client.get("/places/credits", { signal });

// Every skatepark in OpenStreetMap. Disused ones are included, so that an import can close them.
[out:json][timeout:900];
(
  nwr["sport"~"skateboard"];
  nwr["disused:sport"~"skateboard"];
  nwr["leisure"="skatepark"];
  nwr["leisure"="skate_park"];
);
out center;

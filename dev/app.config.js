import path from "node:path";
import phoneConfig from "../app.json" with { type: "json" };

const { name, slug, description, version, orientation, icon } =
  phoneConfig.expo;

export default ({ projectRoot }) => ({
  name,
  slug,
  description,
  version,
  orientation,
  platforms: ["web"],
  icon: path.join(projectRoot, "..", icon),
  web: {
    lang: "pt-BR",
    favicon: path.join(projectRoot, "../assets/favicon.png"),
  },
});

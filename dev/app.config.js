const { name, slug, scheme, version, orientation, userInterfaceStyle, backgroundColor } =
    require("../app.json").expo;

module.exports = {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    backgroundColor
};

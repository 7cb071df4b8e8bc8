import ExternalLink from "lucide-react-native/icons/external-link";

import Card from "@/components/Card";
import Icon from "@/components/Icon";
import Row from "@/components/Row";
import Touchable from "@/components/Touchable";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { colors } from "@/theme/tokens";

const CreditList = ({ credits }) => {
    const openUrl = useOpenUrl();

    return (
        <Card>
            {credits.map(({ work, author, licence, url }) => (
                <Touchable key={work} role="link" onPress={() => openUrl(url)}>
                    <Row label={work} description={`${author} · ${licence}`}>
                        <Icon
                            glyph={ExternalLink}
                            size={18}
                            color={colors.textSecondary}
                        />
                    </Row>
                </Touchable>
            ))}
        </Card>
    );
};

export default CreditList;

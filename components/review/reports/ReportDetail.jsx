import { Badge, Card, Note, QueryState, Text } from '@/components/ui';
import { useReportDecision } from '@/hooks/useReportDecision';
import { useReportDetail } from '@/hooks/useReportDetail';

import Fact from '../Fact';
import ItemScreen from '../ItemScreen';
import { formatMoment } from '../times';
import ActionBar from './ActionBar';
import CardEvidence from './CardEvidence';
import DateEvidence from './DateEvidence';
import DecisionDialog from './DecisionDialog';
import DecisionLog from './DecisionLog';
import MessageEvidence from './MessageEvidence';
import OtherReports from './OtherReports';
import ProfileEvidence from './ProfileEvidence';
import { RemovalContext } from './Removable';
import ReportBadges from './ReportBadges';
import { ERASED_NAME } from './wording';

const SANCTIONS = {
  suspended: { label: 'Member is suspended', tone: 'warning', icon: 'pause-circle' },
  expelled: { label: 'Member is expelled', tone: 'error', icon: 'ban' },
};

function Summary({ report }) {
  const { note, target } = report;
  return (
    <Card title="Report">
      <ReportBadges report={report}>
        {target.sanction && <Badge {...SANCTIONS[target.sanction]} />}
        {target.status === 'left' && <Badge label="Member has left" icon="exit-outline" />}
      </ReportBadges>
      <Fact label="The reporter’s note" color={note ? 'text' : 'quiet'}>
        {note || 'They left no note.'}
      </Fact>
    </Card>
  );
}

function Evidence({ evidence, name }) {
  const { dates, messages, cards, profile } = evidence;
  const names = { target: name, reporter: 'the reporter' };
  return (
    <>
      <Text heading variant="section">
        As it stood when reported
      </Text>
      {dates.length > 0 && <DateEvidence dates={dates} names={names} />}
      {messages.length > 0 && <MessageEvidence messages={messages} names={names} />}
      {cards.length > 0 && <CardEvidence cards={cards} names={names} />}
      {dates.length + messages.length + cards.length === 0 && (
        <Note>There were no cards, messages or dates between the two.</Note>
      )}
      {profile ? (
        <ProfileEvidence evidence={evidence} />
      ) : (
        <Note>Their profile had already been erased.</Note>
      )}
    </>
  );
}

export default function ReportDetail({ selection, offersNext }) {
  const query = useReportDetail(selection.openId);
  const report = query.data;
  const decision = useReportDecision(report);

  if (!report) {
    return (
      <ItemScreen selection={selection}>
        <QueryState query={query} />
      </ItemScreen>
    );
  }

  const name = report.evidence.profile?.nickname ?? ERASED_NAME;
  return (
    <ItemScreen
      selection={selection}
      title={name}
      subtitle={`Reported ${formatMoment(report.createdAt)}`}
      footer={
        <ActionBar report={report} decision={decision} onNext={offersNext && selection.close} />
      }
    >
      <Summary report={report} />
      {report.decisions.length > 0 && <DecisionLog decisions={report.decisions} />}
      {report.otherReports.length > 0 && (
        <OtherReports reports={report.otherReports} onOpen={selection.open} />
      )}
      <RemovalContext value={{ report, choose: decision.choose }}>
        <Evidence evidence={report.evidence} name={name} />
      </RemovalContext>
      {decision.chosen && <DecisionDialog decision={decision} name={name} />}
    </ItemScreen>
  );
}
